export function buildLabel(fields) {
    return {
        id: "label-1",
        saleId: "sale-1",
        packageId: "package-1",
        source: "bought",
        carrier: "USPS",
        service: "Ground Advantage",
        trackingNumber: "9400111899223400000017",
        cost: 1120,
        isSharedWithPackers: true,
        createdAt: "2026-11-19T14:41:00Z",
        ...fields,
    };
}

/** In its API form. */
export function buildRate(fields) {
    return {
        token: "token-1",
        carrier: "USPS",
        service: "Ground Advantage",
        cost: "11.20",
        eta: "2026-11-24",
        ...fields,
    };
}

export const PDF_BASE64 = "JVBERg==";

/** Returns the response body whose base64 form is PDF_BASE64. */
export function buildPdfBuffer() {
    return Uint8Array.from("%PDF", character => character.charCodeAt(0)).buffer;
}
