export { CourseFormScreen as default } from "@/screens/courses/CourseFormScreen";
