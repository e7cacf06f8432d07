export { ProfileSetupScreen as default } from "@/screens/profile-setup/profile-setup-screen";
