export { SignedInLayout as default } from "@/navigation/signed-in-layout";

// Keeps the tabs under a screen that a link or a notification opens, so that back leads home.
export const unstable_settings = { anchor: "(tabs)" };
