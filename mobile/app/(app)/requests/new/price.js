export { PriceStep as default } from "@/screens/new-request/price-step";
