import { amount, scalar } from "../columnTypes";

export const expensesTable = {
    name: "expenses",
    noun: "expense",
    columns: {
        category: scalar,
        amount,
        date: scalar,
        note: scalar,
        createdAt: scalar,
    },
};
