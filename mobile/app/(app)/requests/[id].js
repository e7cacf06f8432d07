import { useLocalSearchParams } from "expo-router";

import { OffersScreen } from "@/screens/offers/offers-screen";

export default function OffersRoute() {
  const { id } = useLocalSearchParams();
  return <OffersScreen requestId={id} />;
}
