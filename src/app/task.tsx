export { TaskFormScreen as default } from "@/screens/tasks/TaskFormScreen";
