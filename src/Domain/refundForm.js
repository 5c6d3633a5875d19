import { z } from "zod";
import { countUnits } from "./allocations";
import { amountSchema, formatAmountInput, quantitySchema } from "./schemas";
import {
    createPastDaySchema,
    describeQuantityRange,
    zeroDefaultAmountSchema,
} from "./stockSchemas";

/** `refundable` is the result of calculateRefundable. */
export function createRefundSchema({ refundable, soldAt, today }) {
    const unitCount = countUnits(refundable.portions);
    return z
        .object({
            amount: amountSchema.pipe(
                z
                    .number()
                    .max(
                        refundable.amount,
                        "That’s more than is left to refund.",
                    ),
            ),
            returnedFees: zeroDefaultAmountSchema.pipe(
                z
                    .number()
                    .max(
                        refundable.fees,
                        "That’s more than the fees you paid.",
                    ),
            ),
            refundedOn: createPastDaySchema(today).refine(
                day => day >= soldAt,
                "Choose the day of the sale or a later one.",
            ),
            // Null while nothing is restocked.
            restockQuantity: quantitySchema
                .refine(
                    quantity => quantity <= unitCount,
                    describeQuantityRange(unitCount),
                )
                .nullable(),
        })
        .refine(
            values =>
                values.amount > 0 ||
                values.returnedFees > 0 ||
                values.restockQuantity !== null,
            {
                path: ["amount"],
                message: "Enter what you refunded.",
            },
        );
}

/** Returns the form's text for the refund `fields` that it starts with. A new refund is a full one. */
export function buildRefundValues(fields, { refundable, today }) {
    const restockedCount = countUnits(fields.restocks ?? []);
    return {
        amount: formatAmountInput(fields.amount ?? refundable.amount),
        returnedFees: formatAmountInput(fields.returnedFees ?? refundable.fees),
        refundedOn: fields.refundedOn ?? today,
        restockQuantity: restockedCount > 0 ? String(restockedCount) : null,
    };
}
