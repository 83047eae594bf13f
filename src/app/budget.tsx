export { BudgetScreen as default } from "@/screens/budget/BudgetScreen";
