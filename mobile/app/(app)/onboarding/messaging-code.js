export { MessagingCodeScreen as default } from "@/screens/onboarding/messaging-code-screen";
