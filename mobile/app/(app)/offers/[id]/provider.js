import { useLocalSearchParams } from "expo-router";

import { ProviderCredentialsScreen } from "@/screens/provider-credentials/provider-credentials-screen";

export default function ProviderCredentialsRoute() {
  const { id } = useLocalSearchParams();
  return <ProviderCredentialsScreen offerId={id} />;
}
