// The rules of the order form, and the conversions between its values and an order's fields.
import { z } from "zod";
import {
    getCurrentInstant,
    getInstant,
    getLocalDay,
    getLocalTime,
} from "./dates";
import { calculateTotal, ORDER_STATUSES } from "./orders";
import {
    createOptionalTextSchema,
    createTextSchema,
    formatAmountInput,
    optionalAmountSchema,
    quantitySchema,
    wholeNumberSchema,
} from "./schemas";

export const currencySchema = z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, "Use three letters, like USD.");

const lineShape = { quantity: quantitySchema, unitPrice: optionalAmountSchema };
const chargesShape = {
    tax: optionalAmountSchema,
    shipping: optionalAmountSchema,
    discount: optionalAmountSchema,
};
const linesSchema = z.object({
    ...chargesShape,
    items: z.array(z.object(lineShape)),
});

// `itemId` is null for a new item. useFieldArray reserves the name `id`.
const itemSchema = z
    .object({
        ...lineShape,
        itemId: z.string().nullable(),
        title: createTextSchema(300, "Name this item."),
        variant: createOptionalTextSchema(120),
        sku: createOptionalTextSchema(80),
        canceledQuantity: z
            .string()
            .transform(text => text.trim() || "0")
            .pipe(wholeNumberSchema),
    })
    .refine(item => item.canceledQuantity <= item.quantity, {
        path: ["canceledQuantity"],
        message: "That’s more than you ordered.",
    });

export const orderSchema = z
    .object({
        ...chargesShape,
        retailer: createTextSchema(120, "Name the retailer, like Target."),
        orderNumber: createOptionalTextSchema(80).transform(text =>
            text.replace(/^#\s*/, ""),
        ),
        orderedOn: z.string(),
        status: z.enum(Object.keys(ORDER_STATUSES)),
        items: z.array(itemSchema),
        giftCard: optionalAmountSchema,
        total: optionalAmountSchema,
        currency: currencySchema,
        shipToPlaceId: z.string().nullable(),
        shipToText: createOptionalTextSchema(300),
        accountEmail: createOptionalTextSchema(254).toLowerCase(),
    })
    .refine(order => (order.total ?? calculateTotal(order) ?? 0) >= 0, {
        path: ["discount"],
        message: "That’s more than the order costs.",
    });

/** Returns the sum of the typed items and charges, or null while it is unknown. */
export function calculateTypedTotal(formValues) {
    const { data: lines } = linesSchema.safeParse(formValues);
    return lines ? calculateTotal(lines) : null;
}

/** Returns the form values of `item`, or of a new item. */
export function buildItemValues(item = {}) {
    return {
        itemId: item.id ?? null,
        title: item.title ?? "",
        variant: item.variant ?? "",
        sku: item.sku ?? "",
        quantity: String(item.quantity ?? 1),
        canceledQuantity: String(item.canceledQuantity ?? 0),
        unitPrice: formatAmountInput(item.unitPrice),
    };
}

/** Returns what a new order starts with, taken from `sourceEmail` if there is one. */
export function buildDraftOrder({ sourceEmail, currency }) {
    return {
        retailer: sourceEmail?.retailer ?? "",
        orderNumber: sourceEmail?.orderNumber ?? "",
        accountEmail: sourceEmail?.recipient ?? "",
        orderedAt: sourceEmail?.receivedAt ?? getCurrentInstant(),
        status: "confirmed",
        items: [{}],
        currency,
        shipToPlaceId: null,
        shipToText: "",
    };
}

export function buildOrderValues(order, timeZone) {
    return {
        retailer: order.retailer,
        orderNumber: order.orderNumber,
        orderedOn: getLocalDay(order.orderedAt, timeZone),
        status: order.status,
        items: order.items.map(buildItemValues),
        tax: formatAmountInput(order.tax),
        shipping: formatAmountInput(order.shipping),
        discount: formatAmountInput(order.discount),
        giftCard: formatAmountInput(order.giftCard),
        total: formatAmountInput(order.total),
        currency: order.currency,
        shipToPlaceId: order.shipToPlaceId,
        shipToText: order.shipToText,
        accountEmail: order.accountEmail,
    };
}

/** Converts validated form values to fields. A new day keeps the time of day of `order`. */
export function buildOrderFields({ orderedOn, ...fields }, order, timeZone) {
    if (!orderedOn) {
        return fields;
    }
    const time = getLocalTime(order.orderedAt, timeZone);
    return { ...fields, orderedAt: getInstant(orderedOn, time, timeZone) };
}

/** Returns the changes from `savedItems` to the validated `formItems`, with edited fields only. */
export function compareItems(savedItems, formItems) {
    const createdItems = [];
    const updatedItems = [];
    for (const { itemId, ...fields } of formItems) {
        const savedItem = savedItems.find(item => item.id === itemId);
        if (savedItem) {
            const editedEntries = Object.entries(fields).filter(
                ([name, value]) => value !== savedItem[name],
            );
            updatedItems.push({
                id: itemId,
                ...Object.fromEntries(editedEntries),
            });
        } else {
            createdItems.push(fields);
        }
    }
    const deletedIds = savedItems
        .map(item => item.id)
        .filter(id => !formItems.some(item => item.itemId === id));
    return { createdItems, updatedItems, deletedIds };
}
