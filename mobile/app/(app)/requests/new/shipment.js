export { ShipmentStep as default } from "@/screens/new-request/shipment-step";
