// Form rules that sales, refunds, purchases and returns share.
import { z } from "zod";
import { optionalAmountSchema, quantitySchema } from "./schemas";
import { formatNumber } from "./text";

/** Outputs cents, with 0 for an empty field. */
export const zeroDefaultAmountSchema = optionalAmountSchema.transform(
    cents => cents ?? 0,
);

/** The cents of an amount that is still being typed. */
export function parseAmountOrZero(text) {
    return zeroDefaultAmountSchema.safeParse(text).data ?? 0;
}

export function createPastDaySchema(today) {
    return z
        .string()
        .refine(day => day <= today, "Choose today or an earlier day.");
}

/** "Enter 1 or 2." */
export function describeQuantityRange(maxQuantity) {
    const range = { 1: "1", 2: "1 or 2" }[maxQuantity];
    return `Enter ${range ?? `1 to ${formatNumber(maxQuantity)}`}.`;
}

export function createStockQuantitySchema(availableQuantity) {
    return quantitySchema.refine(
        quantity => quantity <= availableQuantity,
        availableQuantity === 0
            ? "None left in stock."
            : `Only ${formatNumber(availableQuantity)} in stock. ${describeQuantityRange(availableQuantity)}`,
    );
}
