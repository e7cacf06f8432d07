export { MessagingNumberScreen as default } from "@/screens/onboarding/messaging-number-screen";
