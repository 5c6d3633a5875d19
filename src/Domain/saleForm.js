import { z } from "zod";
import {
    countUnits,
    includesUnits,
    serializePortions,
    takeUnits,
} from "./allocations";
import { DEFAULT_FEE_RULES } from "./fees";
import { summarizeRefunds } from "./refunds";
import { formatBuyerAddress, LOCAL_PLATFORM, OTHER_PLATFORM } from "./sales";
import {
    amountSchema,
    createOptionalTextSchema,
    formatAmountInput,
    quantitySchema,
} from "./schemas";
import {
    createPastDaySchema,
    createStockQuantitySchema,
    zeroDefaultAmountSchema,
} from "./stockSchemas";

export const BUYER_SCHEMAS = {
    buyerName: createOptionalTextSchema(120),
    buyerStreet: createOptionalTextSchema(200),
    buyerCity: createOptionalTextSchema(80),
    buyerState: createOptionalTextSchema(40),
    buyerPostalCode: createOptionalTextSchema(12),
};

export const BUYER_FIELD_NAMES = Object.keys(BUYER_SCHEMAS);

function createSaleQuantitySchema(portions, restocks) {
    return createStockQuantitySchema(countUnits(portions)).refine(
        quantity => includesUnits(takeUnits(portions, quantity), restocks),
        "A refund restocked these units. Edit the refund first.",
    );
}

/** `portions` are the units that the sale may take, or undefined until an item is chosen. */
export function createSaleSchema({ portions, refunds = [], today }) {
    const refunded = summarizeRefunds(refunds);
    return z.object({
        item: z
            .null()
            .refine(() => portions !== undefined, "Choose the item you sold."),
        quantity: portions
            ? createSaleQuantitySchema(portions, refunded.restocks)
            : quantitySchema,
        price: amountSchema.pipe(
            z
                .number()
                .min(refunded.amount, "Enter at least what you refunded."),
        ),
        platform: z.string(),
        platformName: createOptionalTextSchema(60),
        fees: zeroDefaultAmountSchema.pipe(
            z
                .number()
                .min(refunded.fees, "Enter at least the fees you got back."),
        ),
        shippingCost: zeroDefaultAmountSchema,
        soldAt: createPastDaySchema(today).refine(
            day => refunds.every(refund => day <= refund.refundedOn),
            "Choose the day of its refund or an earlier one.",
        ),
        ...BUYER_SCHEMAS,
    });
}

/** Returns the form's text for the sale `fields` that it starts with. */
export function buildSaleValues(fields, today) {
    return {
        item: null,
        quantity: String(fields.quantity ?? 1),
        price: formatAmountInput(fields.price),
        platform: fields.platform ?? DEFAULT_FEE_RULES[0].platform,
        platformName: "",
        fees: formatAmountInput(fields.fees),
        shippingCost: formatAmountInput(fields.shippingCost),
        soldAt: fields.soldAt ?? today,
        ...Object.fromEntries(
            BUYER_FIELD_NAMES.map(name => [name, fields[name] ?? ""]),
        ),
    };
}

function buildStockFields({ portions, quantity, sale }) {
    const allocations = serializePortions(takeUnits(portions, quantity));
    const lotIds = allocations.map(allocation => allocation.inventoryItemId);
    const inventoryItemId = lotIds.includes(sale?.inventoryItemId)
        ? sale.inventoryItemId
        : lotIds[0];
    return { inventoryItemId, quantity, allocations };
}

/** Returns the fields to save: all validated `values` of a new sale, or the `editedValues` of `sale`. */
export function buildSaleFields({ values, editedValues, portions, sale }) {
    const { item, platformName, ...fields } = sale ? editedValues : values;
    if (values.platform === OTHER_PLATFORM && platformName) {
        fields.platform = platformName;
    }
    if (!sale) {
        const isHandedOver =
            values.platform === LOCAL_PLATFORM && !formatBuyerAddress(values);
        fields.shipState = isHandedOver ? "shipped" : "to_pack";
    }
    return {
        ...fields,
        ...buildStockFields({
            portions,
            quantity: fields.quantity ?? sale.quantity,
            sale,
        }),
    };
}
