export { NewRequestLayout as default } from "@/screens/new-request/new-request-layout";

// A step that is reopened after a restart gets the first step beneath it.
export const unstable_settings = { anchor: "index" };
