export { FirstProfileScreen as default } from "@/screens/profile/FirstProfileScreen";
