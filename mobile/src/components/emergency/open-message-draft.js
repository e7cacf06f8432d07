import { Linking, Share } from "react-native";

/**
 * Drafts `message` in WhatsApp to the E.164 number `phone`. Without `phone`, or without WhatsApp,
 * it opens the system share sheet. Neither tells whether the user then sends it.
 */
export async function openMessageDraft({ message, phone }) {
  if (!phone) return Share.share({ message });

  // A wa.me link would open a browser where WhatsApp is missing. This scheme rejects instead.
  const url = `whatsapp://send?phone=${phone.replace("+", "")}&text=${encodeURIComponent(message)}`;
  try {
    await Linking.openURL(url);
  } catch {
    await Share.share({ message });
  }
}
