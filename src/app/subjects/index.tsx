export { SubjectsImpactScreen as default } from "@/screens/subjects/SubjectsImpactScreen";
