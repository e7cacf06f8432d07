export { SavedAddressMapScreen as default } from "@/screens/saved-addresses/saved-address-map-screen";
