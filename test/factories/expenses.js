export function buildExpense(fields) {
    return {
        id: "expense-1",
        category: "Supplies",
        amount: 600,
        date: "2026-11-18",
        note: "Boxes and bubble wrap",
        createdAt: "2026-11-18T14:41:00Z",
        ...fields,
    };
}

/** Builds one expense from each of `fieldSets`, with the IDs "expense-1", "expense-2" and so on. */
export function buildExpenses(fieldSets) {
    return fieldSets.map((fields, index) =>
        buildExpense({ id: `expense-${index + 1}`, ...fields }),
    );
}
