// The tax summary as the Taxes screen and its export list it, in the order of US Schedule C.
import { getPreviousYear, getYear } from "./periods";

const LAST_FILING_MONTH = 4;
const OTHER_EXPENSES_LINE = 48;
const LINE_NUMBERS_BY_CATEGORY = new Map([
    ["Advertising", 8],
    ["Mileage", 9],
    ["Contract labor", 11],
    ["Storage", 20],
    ["Supplies", 22],
]);

function buildLine(lineNumber, label, amount) {
    return { lineNumber, label, amount };
}

function listCategoryLines(categoryTotals) {
    return categoryTotals
        .map(({ category, amount }) =>
            buildLine(
                LINE_NUMBERS_BY_CATEGORY.get(category) ?? OTHER_EXPENSES_LINE,
                category,
                amount,
            ),
        )
        .sort((first, second) => first.lineNumber - second.lineNumber);
}

/** Returns each section's `title`, its `lines` and, where they add up to one, its `total`. */
export function listTaxSections(summary) {
    const uncostedLine = buildLine(
        null,
        "Left out: sales that need a cost",
        summary.uncostedProceeds,
    );
    return [
        {
            title: "Income",
            lines: [
                buildLine(1, "Gross receipts", summary.grossSales),
                buildLine(2, "Refunds", summary.refunds),
            ],
        },
        {
            title: "Cost of goods",
            lines: [
                buildLine(
                    35,
                    "Beginning inventory",
                    summary.beginningInventory,
                ),
                buildLine(36, "Purchases", summary.purchases),
                buildLine(41, "Ending inventory", summary.endingInventory),
            ],
            total: buildLine(42, "Cost of goods sold", summary.costOfGoods),
        },
        {
            title: "Expenses",
            lines: [
                buildLine(10, "Platform fees", summary.fees),
                buildLine(
                    OTHER_EXPENSES_LINE,
                    "Shipping to buyers",
                    summary.shippingCost,
                ),
                ...listCategoryLines(summary.categoryTotals),
            ],
        },
        {
            title: "Result",
            lines: uncostedLine.amount === 0 ? [] : [uncostedLine],
            total: buildLine(31, "Net profit", summary.netProfit),
        },
    ];
}

/** Returns the lines and totals of all sections, each with its `sectionTitle`, or none if all are 0. */
export function listTaxLines(summary) {
    const allLines = listTaxSections(summary).flatMap(
        ({ title, lines, total }) =>
            [...lines, total]
                .filter(Boolean)
                .map(line => ({ ...line, sectionTitle: title })),
    );
    return allLines.some(line => line.amount !== 0) ? allLines : [];
}

/** Returns last year during the filing season, if it is one of `activeYears`, and else this year. */
export function getDefaultTaxYear(activeYears, today) {
    const lastYear = getPreviousYear(today);
    const isFilingSeason = Number(today.slice(5, 7)) <= LAST_FILING_MONTH;
    return isFilingSeason && activeYears.includes(lastYear)
        ? lastYear
        : getYear(today);
}
