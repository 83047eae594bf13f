export { NewProfileScreen as default } from "@/screens/profile/NewProfileScreen";
