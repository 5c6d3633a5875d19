import { z } from "zod";

import { trackingNumberSchema } from "./barcodes";
import { BUYER_SCHEMAS } from "./saleForm";
import { formatBuyerAddress } from "./sales";
import { abbreviateIdentifier, joinDetails } from "./text";

const MAX_PDF_BYTE_COUNT = 10 * 1024 * 1024;

/** The sale's buyer fields, all of which a carrier needs. */
export const recipientSchema = z.object({
    buyerName: BUYER_SCHEMAS.buyerName.min(1, "Enter the buyer’s name."),
    buyerStreet: BUYER_SCHEMAS.buyerStreet.min(1, "Enter the street."),
    buyerCity: BUYER_SCHEMAS.buyerCity.min(1, "Enter the city."),
    buyerState: BUYER_SCHEMAS.buyerState.min(1, "Enter the state."),
    buyerPostalCode: BUYER_SCHEMAS.buyerPostalCode.min(
        1,
        "Enter the ZIP code.",
    ),
});

export const attachmentSchema = z.object({
    pdf: z
        .object(
            { size: z.number().nullable(), formPart: z.unknown() },
            "Choose the label’s PDF.",
        )
        .refine(
            ({ size }) => (size ?? 0) <= MAX_PDF_BYTE_COUNT,
            "That PDF is over 10 MB. Choose a smaller one.",
        ),
    trackingNumber: trackingNumberSchema,
    isSharedWithPackers: z.boolean(),
});

/** "Portland, OR" */
export function formatDestination({ buyerCity, buyerState }) {
    return formatBuyerAddress({ buyerCity, buyerState });
}

/** "USPS Ground Advantage", for a rate or a label. An attached label may have neither part. */
export function formatService({ carrier, service }) {
    return [carrier, service].filter(Boolean).join(" ");
}

/** "USPS …0017 · Ground Advantage" */
export function formatLabelSummary({ carrier, service, trackingNumber }) {
    return joinDetails(
        `${carrier} ${abbreviateIdentifier(trackingNumber)}`.trim(),
        service,
    );
}

/** Returns the StatusPill props that tell a packer whether they can print the label. */
export function describeLabelStatus({ labelId, isSharedWithPackers }) {
    if (!labelId) {
        return { label: "No label yet", tone: "warning" };
    }
    return isSharedWithPackers
        ? { label: "Label ready", tone: "success" }
        : { label: "Ask for label", tone: "neutral" };
}

/** Returns the StatusPill props of the cheapest or fastest of `rates`, which are sorted by cost. */
export function describeRateAdvantage(rate, rates) {
    if (rate === rates[0]) {
        return rates.length > 1 ? { label: "Cheapest", tone: "success" } : null;
    }
    const [earliestEta] = rates.flatMap(({ eta }) => eta ?? []).sort();
    return rate === rates.find(({ eta }) => eta === earliestEta)
        ? { label: "Fastest", tone: "info" }
        : null;
}
