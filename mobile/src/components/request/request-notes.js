import MessageSquareText from "lucide-react-native/icons/message-square-text";

import { Banner } from "@/components/banner";

/** The customer's notes for the provider. It renders nothing without notes. */
export function RequestNotes({ notes }) {
  return notes ? <Banner tone="muted" icon={MessageSquareText} message={notes} /> : null;
}
