export { RisksScreen as default } from "@/screens/risks/RisksScreen";
