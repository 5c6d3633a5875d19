const BUSIEST_YEAR_QUERY =
    "SELECT year FROM ledgerEntries GROUP BY year ORDER BY count(*) DESC";

const ALL_STATES = { hasQuery: true, hasEmptyState: true };

export const reportScreens = [
    { name: "expenses", route: "Expenses", ...ALL_STATES },
    {
        name: "expenses-periods",
        route: "Expenses",
        prepare: phone => phone.pressButton(/^Month or year/),
    },
    {
        name: "expenses-year",
        route: "Expenses",
        paramsQuery: `SELECT year AS period FROM (${BUSIEST_YEAR_QUERY})`,
    },
    {
        name: "expense-edit",
        route: "Expenses",
        prepare: phone => phone.pressButton(/^Unit 114 rent/),
    },
    { name: "expense-form", route: "ExpenseForm" },
    { name: "profit", route: "Profit", ...ALL_STATES },
    {
        name: "profit-full-year",
        route: "Profit",
        paramsQuery: BUSIEST_YEAR_QUERY,
    },
    {
        name: "item-profits",
        route: "ItemProfits",
        paramsQuery: BUSIEST_YEAR_QUERY,
        hasQuery: true,
    },
    { name: "taxes", route: "Taxes", ...ALL_STATES },
    {
        name: "taxes-result",
        route: "Taxes",
        prepare: phone => phone.getText(/Schedule C/).scrollIntoViewIfNeeded(),
    },
    { name: "export", route: "Export", ...ALL_STATES },
];
