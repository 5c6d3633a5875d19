// Form rules for values that several forms share. Inputs are the typed text.
import { z } from "zod";
import { formatDecimal, parseTypedAmount } from "./money";

const MAX_QUANTITY = 99_999;

function convertToCents(text, context) {
    const { cents, error } = parseTypedAmount(text);
    if (error) {
        context.addIssue({ code: "custom", message: error });
    }
    return cents;
}

export function createOptionalTextSchema(maxLength) {
    return z
        .string()
        .trim()
        .max(maxLength, `Use at most ${maxLength} characters.`);
}

export function createTextSchema(maxLength, missingMessage) {
    return createOptionalTextSchema(maxLength).min(1, missingMessage);
}

/** Outputs cents. */
export const amountSchema = z.string().transform(convertToCents);

/** Outputs cents, or null for an empty field. */
export const optionalAmountSchema = z
    .string()
    .transform((text, context) =>
        text.trim() ? convertToCents(text, context) : null,
    );

export const wholeNumberSchema = z
    .string()
    .trim()
    .regex(/^(\d+|\d{1,3}(,\d{3})+)$/, "Enter a whole number.")
    .transform(text => Number(text.replace(/,/g, "")));

export const quantitySchema = wholeNumberSchema.pipe(
    z
        .number()
        .min(1, "Enter 1 or more.")
        .max(MAX_QUANTITY, "That quantity is too large."),
);

/** The text that an amount field starts with. */
export function formatAmountInput(cents) {
    return Number.isInteger(cents) ? formatDecimal(cents) : "";
}

export const emailSchema = z
    .string()
    .transform(text => text.replace(/\s/g, "").toLowerCase())
    .pipe(z.email("Enter a full email address."));
