export { DisclaimerScreen as default } from "@/screens/onboarding/DisclaimerScreen";
