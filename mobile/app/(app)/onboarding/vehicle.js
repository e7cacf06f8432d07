export { VehicleScreen as default } from "@/screens/onboarding/vehicle-screen";
