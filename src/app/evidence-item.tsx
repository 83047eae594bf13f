export { EvidenceFormScreen as default } from "@/screens/evidence/EvidenceFormScreen";
