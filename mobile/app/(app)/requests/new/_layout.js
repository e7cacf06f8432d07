export { NewRequestLayout as default } from "@/screens/new-request/new-request-layout";
