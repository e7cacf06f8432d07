export { EmergencyContactsScreen as default } from "@/screens/emergency-contacts/emergency-contacts-screen";
