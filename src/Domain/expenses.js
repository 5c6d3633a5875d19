import { z } from "zod";
import { amountSchema, createOptionalTextSchema } from "./schemas";
import { createPastDaySchema } from "./stockSchemas";

export function createExpenseSchema(today) {
    return z.object({
        amount: amountSchema.refine(
            cents => cents !== 0,
            "Enter an amount above 0.",
        ),
        category: z.string(),
        date: createPastDaySchema(today),
        note: createOptionalTextSchema(200),
    });
}
