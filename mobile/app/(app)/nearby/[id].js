import { useLocalSearchParams } from "expo-router";

import { RequestDetailScreen } from "@/screens/request-detail/request-detail-screen";

export default function RequestDetailRoute() {
  const { id } = useLocalSearchParams();
  return <RequestDetailScreen requestId={id} />;
}
