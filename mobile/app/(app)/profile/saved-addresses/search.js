export { SavedAddressSearchScreen as default } from "@/screens/saved-addresses/saved-address-search-screen";
