import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { api } from "@/api/client";
import { queryClient } from "@/api/query-client";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { spacing } from "@/design/tokens";

const TEST_LOGINS = [
  { phone: "099 000 001", description: "Customer" },
  { phone: "099 000 002", description: "Customer" },
  { phone: "099 000 003", description: "Provider with a car" },
  { phone: "099 000 004", description: "Provider with a car" },
  { phone: "099 000 005", description: "Provider with a motorbike" },
  { phone: "099 000 006", description: "Provider with a truck" },
  { phone: "099 000 007", description: "Provider with pending documents" }
];

/** Returns the text that the dev server's SMS gateway recorded for this tab's latest code. */
function useLatestSms() {
  const [text, setText] = useState(null);

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(({ action, mutation }) => {
        const isCodeSent =
          action?.type === "success" && action.data?.resendAfterSeconds !== undefined;
        if (!isCodeSent) return;
        api.get("/dev/sms", { params: { phone: mutation.state.variables.phone } }).then(
          (sms) => setText(sms.text),
          (error) => setText(`GET /dev/sms failed: ${error.message}`)
        );
      }),
    []
  );

  return text;
}

export function TestLoginPanel() {
  const smsText = useLatestSms();

  return (
    <View style={styles.panel}>
      <Card tone={smsText ? "live" : undefined}>
        <AppText variant="heading">Latest text message</AppText>
        <AppText tone={smsText ? "live" : "muted"}>
          {smsText ?? "Ask for a code in the app, and it appears here."}
        </AppText>
      </Card>
      <Card>
        <AppText variant="heading">Test logins</AppText>
        {TEST_LOGINS.map(({ phone, description }) => (
          <View key={phone}>
            <AppText variant="strong" style={styles.phone}>
              {phone}
            </AppText>
            <AppText variant="caption" tone="muted">
              {description}
            </AppText>
          </View>
        ))}
        <AppText variant="caption" tone="muted">
          Each browser tab is a separate user. Any other number creates an account.
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  phone: { userSelect: "all" }
});
