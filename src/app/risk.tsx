export { RiskDetailScreen as default } from "@/screens/risks/RiskDetailScreen";
