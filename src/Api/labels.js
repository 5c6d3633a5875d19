/** @import { Label, Rate, RateQueryRequest } from "./schema" */
import { fromByteArray } from "base64-js";

import { parseDecimal } from "../Domain/money";
import { endpoints } from "./endpoints";
import { ApiError } from "./errors";

// A 10 MB file needs longer than the default on a mobile connection.
const PDF_TIMEOUT_MS = 120_000;

/**
 * Returns the rates cheapest first, each with its `cost` in cents.
 * @param {RateQueryRequest} rateQuery
 * @returns {Promise<(Omit<Rate, "cost"> & {cost: number})[]>}
 */
export async function fetchRates(apiClient, rateQuery) {
    const { data } = await apiClient.post(endpoints.labelRates, rateQuery);
    return data.map(rate => ({ ...rate, cost: parseDecimal(rate.cost) }));
}

/**
 * Repeating the call with the same `rateToken` returns the same label.
 * @returns {Promise<Label>}
 */
export async function buyLabel(apiClient, { rateToken }) {
    return (await apiClient.post(endpoints.labelPurchase, { rateToken })).data;
}

/**
 * `pdf` is the document picker's result.
 * @returns {Promise<Label>}
 */
export async function attachLabel(apiClient, { pdf, ...fields }) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) =>
        body.append(name, String(value)),
    );
    body.append("pdf", pdf.formPart);
    const { data } = await apiClient.postForm(endpoints.labelAttachment, body, {
        timeout: PDF_TIMEOUT_MS,
    });
    return data;
}

export async function setLabelSharing(apiClient, { id, isSharedWithPackers }) {
    await apiClient.put(endpoints.labelSharing(id), { isSharedWithPackers });
}

export async function removeLabel(apiClient, { id }) {
    await apiClient.delete(endpoints.label(id));
}

/** Returns the PDF in base64. */
export async function fetchLabelPdf(apiClient, id) {
    try {
        const { data } = await apiClient.get(endpoints.labelPdf(id), {
            responseType: "arraybuffer",
            timeout: PDF_TIMEOUT_MS,
        });
        return fromByteArray(new Uint8Array(data));
    } catch (error) {
        // With this responseType the error body is binary too, so only its status is known.
        if (error.status === 403 || error.status === 404) {
            throw new ApiError({
                code: "not_allowed",
                message: "This label is no longer available to you.",
                status: error.status,
            });
        }
        throw error;
    }
}
