import CarFront from "lucide-react-native/icons/car-front";
import Motorbike from "lucide-react-native/icons/motorbike";
import Truck from "lucide-react-native/icons/truck";
import Van from "lucide-react-native/icons/van";

export const VEHICLE_ICONS = { car: CarFront, motorbike: Motorbike, van: Van, truck: Truck };
