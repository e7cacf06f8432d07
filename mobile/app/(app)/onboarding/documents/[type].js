import { useLocalSearchParams } from "expo-router";

import { DocumentScreen } from "@/screens/onboarding/document-screen";

export default function DocumentRoute() {
  const { type } = useLocalSearchParams();
  return <DocumentScreen key={type} type={type} />;
}
