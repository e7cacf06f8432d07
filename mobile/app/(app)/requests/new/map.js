export { MapPickerScreen as default } from "@/screens/new-request/map-picker-screen";
