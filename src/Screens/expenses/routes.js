import ExpenseFormScreen from "./ExpenseFormScreen";
import ExpensesScreen from "./ExpensesScreen";

export const expenseRoutes = [
    { name: "Expenses", component: ExpensesScreen },
    { name: "ExpenseForm", component: ExpenseFormScreen },
];
