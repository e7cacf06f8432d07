import { useLocalSearchParams } from "expo-router";

import { RateScreen } from "@/screens/rate/rate-screen";

export default function RateRoute() {
  const { id } = useLocalSearchParams();
  return <RateScreen jobId={id} />;
}
