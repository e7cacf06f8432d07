import { parse } from "node:querystring";

import { Linking } from "react-native";

/** Returns the `phone` and `text` of the WhatsApp link that the app opened last. */
export function getWhatsAppDraft() {
  const [url] = Linking.openURL.mock.lastCall;
  const [, query] = url.match(/^whatsapp:\/\/send\?([^#]*)/);
  return { ...parse(query) };
}
