import { useLocalSearchParams } from "expo-router";

import { ReportScreen } from "@/screens/report/report-screen";

export default function ReportRoute() {
  const { id } = useLocalSearchParams();
  return <ReportScreen jobId={id} />;
}
