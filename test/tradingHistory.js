// Generates consistent trading histories that cross two year ends, for property tests.
import fc from "fast-check";
import { addDays } from "../src/Domain/dates";
import { buildExpense } from "./factories/expenses";
import { buildAdjustment, buildLot } from "./factories/inventory";
import { buildRefund, buildSale } from "./factories/sales";

export const YEARS = ["2025", "2026", "2027"];

const cents = fc.nat(500_00);
const eventArbitrary = fc.record({
    kind: fc.constantFrom(
        "purchase",
        "sale",
        "refund",
        "return",
        "write_off",
        "expense",
    ),
    day: fc.oneof(
        fc.constantFrom("2025-12-31", "2026-01-01", "2026-12-31", "2027-01-01"),
        fc.nat(3 * 365 - 1).map(dayCount => addDays("2025-01-01", dayCount)),
    ),
    quantity: fc.integer({ min: 1, max: 5 }),
    amount: cents,
    fees: cents,
    shippingCost: cents,
    category: fc.constantFrom("Supplies", "Storage", "Other"),
    isRestocked: fc.boolean(),
    needsCost: fc.boolean(),
});

// A unit is represented by its lot. `stock` holds the units on hand, oldest first.
function groupUnits(units) {
    return [...new Set(units)].map(lot => ({
        inventoryItemId: lot.id,
        quantity: units.filter(unit => unit === lot).length,
    }));
}

function applyPurchase(
    { rows, stock },
    { id, day, quantity, amount, needsCost },
) {
    const lot = buildLot({
        id,
        purchasedOn: day,
        purchasedQuantity: 2 * quantity,
        unitCost: needsCost ? null : amount,
    });
    rows.inventoryItems.push(lot);
    stock.push(...Array(lot.purchasedQuantity).fill(lot));
}

function applySale(
    { rows, stock, refundableSales },
    { id, day, quantity, amount, fees, shippingCost },
) {
    const units = stock.splice(0, quantity);
    if (units.length > 0) {
        const sale = buildSale({
            id,
            inventoryItemId: units[0].id,
            allocations: groupUnits(units),
            quantity: units.length,
            soldAt: day,
            price: amount,
            fees,
            shippingCost,
        });
        rows.sales.push(sale);
        refundableSales.push({ sale, units });
    }
}

function applyRefund(
    { rows, stock, refundableSales },
    { id, day, quantity, amount, fees, isRestocked },
) {
    if (refundableSales.length > 0) {
        const { sale, units } = refundableSales.shift();
        const restockedUnits = isRestocked ? units.slice(0, quantity) : [];
        stock.push(...restockedUnits);
        rows.refunds.push(
            buildRefund({
                id,
                saleId: sale.id,
                refundedOn: day,
                amount: Math.min(amount, sale.price),
                returnedFees: Math.min(fees, sale.fees),
                restocks: groupUnits(restockedUnits),
            }),
        );
    }
}

function applyAdjustment({ rows, stock }, { id, kind, day, amount }) {
    groupUnits(stock.splice(0, 2)).forEach((portion, index) =>
        rows.inventoryAdjustments.push(
            buildAdjustment({
                id: `${id}-${index}`,
                kind,
                adjustedOn: day,
                recoveredAmount: amount,
                ...portion,
            }),
        ),
    );
}

function applyExpense({ rows }, { id, day, category, amount }) {
    rows.expenses.push(buildExpense({ id, date: day, category, amount }));
}

const EVENT_HANDLERS = {
    purchase: applyPurchase,
    sale: applySale,
    refund: applyRefund,
    return: applyAdjustment,
    write_off: applyAdjustment,
    expense: applyExpense,
};

/** Returns the synced `rows` that the events up to `endDay` leave, and the `stock` on that day. */
export function replayEvents(events, endDay = "9999-12-31") {
    const state = {
        rows: {
            inventoryItems: [],
            sales: [],
            refunds: [],
            inventoryAdjustments: [],
            expenses: [],
        },
        stock: [],
        refundableSales: [],
    };
    events
        .filter(event => event.day <= endDay)
        .forEach(event => EVENT_HANDLERS[event.kind](state, event));
    return state;
}

/** An arbitrary of events, oldest first. */
export function createHistoryArbitrary({ allowsUnknownCosts }) {
    return fc
        .array(eventArbitrary, { maxLength: 60, size: "max" })
        .map(events =>
            events
                .map((event, index) => ({
                    ...event,
                    id: `event-${index}`,
                    needsCost: allowsUnknownCosts && event.needsCost,
                }))
                .sort((first, second) => first.day.localeCompare(second.day)),
        );
}
