export { RouteStep as default } from "@/screens/new-request/route-step";
