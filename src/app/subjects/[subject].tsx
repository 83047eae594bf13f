export { SubjectScreen as default } from "@/screens/subjects/SubjectScreen";
