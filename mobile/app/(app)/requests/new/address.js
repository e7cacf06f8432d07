export { AddressSearchScreen as default } from "@/screens/new-request/address-search-screen";
