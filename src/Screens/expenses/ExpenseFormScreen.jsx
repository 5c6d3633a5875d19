import AmountField from "../../Components/forms/AmountField";
import DateField from "../../Components/forms/DateField";
import FormScreen from "../../Components/forms/FormScreen";
import TextField from "../../Components/forms/TextField";
import { useZodForm } from "../../Components/forms/useZodForm";
import { useCalendar } from "../../Config/team";
import {
    createExpense,
    deleteExpense,
    updateExpense,
} from "../../Database/expenses";
import { useLocalWrite } from "../../Database/hooks";
import { getMonth } from "../../Domain/dates";
import { createExpenseSchema } from "../../Domain/expenses";
import { maskFreeText } from "../../Domain/masking";
import { formatAmountInput } from "../../Domain/schemas";
import { CATEGORIES } from "./categories";
import CategoryField from "./CategoryField";

/** The route params are the `expense` to edit, if any, and the `period` that the list shows. */
const ExpenseFormScreen = ({ navigation, route }) => {
    const { today } = useCalendar();
    const { expense, period = getMonth(today) } = route.params ?? {};
    const form = useZodForm(createExpenseSchema(today), {
        category: CATEGORIES[0].name,
        date: today,
        note: "",
        ...expense,
        amount: formatAmountInput(expense?.amount),
    });
    const addExpense = useLocalWrite(createExpense);
    const editExpense = useLocalWrite(updateExpense);
    const removeExpense = useLocalWrite(deleteExpense);

    const saveExpense = (values, editedValues) =>
        expense
            ? editExpense({ id: expense.id, ...editedValues })
            : addExpense(values);

    const showSavedExpense = () => {
        const date = form.getValues("date");
        navigation.popTo("Expenses", {
            period: date.startsWith(period) ? period : getMonth(date),
        });
    };

    return (
        <FormScreen
            title={expense ? "Edit expense" : "Add an expense"}
            form={form}
            submitLabel="Save expense"
            onSubmit={saveExpense}
            onSaved={showSavedExpense}
            deletion={
                expense && {
                    label: "Delete expense",
                    title: "Delete this expense?",
                    message: "It will no longer count in your profit or taxes.",
                    onDelete: () => removeExpense(expense.id),
                }
            }
        >
            <AmountField
                name="amount"
                label="Amount"
                placeholder="0.00"
                nextName="note"
            />
            <TextField
                name="note"
                label="Note"
                placeholder="What was it for? (optional)"
                mask={maskFreeText(form.watch("note"))}
            />
            <DateField name="date" label="Date" />
            <CategoryField />
        </FormScreen>
    );
};

export default ExpenseFormScreen;
