export { DeleteAccountScreen as default } from "@/screens/delete-account/delete-account-screen";
