export { MilestoneFormScreen as default } from "@/screens/timeline/MilestoneFormScreen";
