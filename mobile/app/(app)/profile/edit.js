export { EditProfileScreen as default } from "@/screens/edit-profile/edit-profile-screen";
