export { CoursesScreen as default } from "@/screens/courses/CoursesScreen";
