import {
    createReadHistory,
    extractTrackingNumber,
    isProductCode,
    isRoutingCode,
    listTrackingCandidates,
    normalizeCode,
    REREAD_INTERVAL_MS,
    trackingNumberSchema,
} from "./barcodes";

const USPS_NUMBER = "9400111899223407551208";
const FEDEX_NUMBER = "794644790138";

const LABELS = [
    ["UPS", "1Z84F2W90391574821", "1Z84F2W90391574821"],
    ["USPS with a ZIP code", `42043215${USPS_NUMBER}`, USPS_NUMBER],
    ["USPS with a ZIP+4 code", `420432151234${USPS_NUMBER}`, USPS_NUMBER],
    [
        "FedEx with 34 digits",
        `9622001900005105596800${FEDEX_NUMBER}`,
        FEDEX_NUMBER,
    ],
    [
        "FedEx with 32 digits",
        `3297151036004760${FEDEX_NUMBER}0201`,
        FEDEX_NUMBER,
    ],
    ["FedEx Ground", "9611020123456789012343", "123456789012343"],
];

test.each([
    [" 1z 84f-2w9 0391574821\n", "1Z84F2W90391574821"],
    [`]C142043215\u001d${USPS_NUMBER}`, `42043215${USPS_NUMBER}`],
    [`\u001d42043215\u001d${USPS_NUMBER}`, `42043215${USPS_NUMBER}`],
])("normalizeCode(%j) keeps the letters and digits", (text, expected) => {
    expect(normalizeCode(text)).toBe(expected);
});

test.each(LABELS)("%s yields its printed number", (name, barcode, expected) => {
    expect(extractTrackingNumber(barcode)).toBe(expected);
    expect(listTrackingCandidates(barcode)).toContain(expected);
});

test("a barcode with two USPS readings is left for the server to resolve", () => {
    const barcode = `420432159205${USPS_NUMBER}`;

    expect(extractTrackingNumber(barcode)).toBe(barcode);
    expect(listTrackingCandidates(barcode)).toEqual(
        expect.arrayContaining([USPS_NUMBER, `9205${USPS_NUMBER}`]),
    );
});

test("a USPS barcode also stands for its number without the leading 92", () => {
    expect(listTrackingCandidates("420432159261290100130412345678")).toContain(
        "61290100130412345678",
    );
});

test.each([
    ["036000291452", true],
    ["0036000291452", true],
    ["96385074", true],
    ["036000291453", false],
    [USPS_NUMBER, false],
    ["TBA123456789", false],
])("isProductCode(%s) is %s", (code, expected) => {
    expect(isProductCode(code)).toBe(expected);
});

test("only a bare ZIP code barcode is a routing code", () => {
    expect(
        ["42043215", "420432151234", `42043215${USPS_NUMBER}`].map(
            isRoutingCode,
        ),
    ).toEqual([true, true, false]);
});

test.each([
    [" - ", "Enter the number under the barcode."],
    [
        "https://www.ups.com/track?tracknum=1Z",
        "That’s a link. Enter only the number.",
    ],
    ["1".repeat(61), "That’s too long. Enter only the number."],
])("the typed number %j is refused", (text, expected) => {
    expect(trackingNumberSchema.safeParse(text).error.issues[0].message).toBe(
        expected,
    );
});

describe("createReadHistory", () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    test("a code that stays in view is never new again", () => {
        const history = createReadHistory();
        history.recordCodes(["A"]);
        jest.advanceTimersByTime(REREAD_INTERVAL_MS - 1);
        history.selectNewCodes(["A"]);
        jest.advanceTimersByTime(REREAD_INTERVAL_MS - 1);

        expect(history.selectNewCodes(["A", "B"])).toEqual(["B"]);
    });

    test("a code that left the view is new again", () => {
        const history = createReadHistory();
        history.recordCodes(["A"]);
        jest.advanceTimersByTime(REREAD_INTERVAL_MS);

        expect(history.selectNewCodes(["A"])).toEqual(["A"]);
    });
});
