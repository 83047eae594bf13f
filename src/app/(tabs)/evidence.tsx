export { EvidenceScreen as default } from "@/screens/evidence/EvidenceScreen";
