import CarFront from "lucide-react-native/icons/car-front";
import Package from "lucide-react-native/icons/package";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Truck from "lucide-react-native/icons/truck";

export const SERVICE_ICONS = {
  ride: CarFront,
  delivery: ShoppingBag,
  parcel: Package,
  freight: Truck
};

export const SERVICES = Object.keys(SERVICE_ICONS);

export function isShipment(request) {
  return request.service !== "ride";
}
