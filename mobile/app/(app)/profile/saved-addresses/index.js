export { SavedAddressesScreen as default } from "@/screens/saved-addresses/saved-addresses-screen";
