import { boxSizeSchema, weightSchema } from "./parcels";

const getMessage = (schema, text) =>
    schema.safeParse(text).error.issues[0].message;

test.each([
    ["3.5", 3.5],
    ["3,5", 3.5],
    [" 3.5 LBS. ", 3.5],
    ["3.", 3],
    [".75", 0.75],
    ["3 lb 8 oz", 3.5],
    ["13oz", 0.8125],
    ["2\u00a0kg", 4.4092],
])("the weight %j is %d pounds", (text, expected) => {
    expect(weightSchema.parse(text)).toBe(expected);
});

test.each(["", "0", "-2", "3.5.1", "3 5", "1,200", "3½", "1e2", "heavy"])(
    "the weight %j is refused",
    text => {
        expect(getMessage(weightSchema, text)).toBe(
            "Enter a weight, like 3.5.",
        );
    },
);

test.each([
    ["12x9x8", [12, 9, 8]],
    ["12 × 9 × 8", [12, 9, 8]],
    ["12 X 9 X 8 in", [12, 9, 8]],
    ["12*9*8", [12, 9, 8]],
    ["12 by 9 by 8 inches", [12, 9, 8]],
    ["12” x 9” x 8”", [12, 9, 8]],
    ["12  9 8", [12, 9, 8]],
    ["12, 9, 8", [12, 9, 8]],
    ["12,5x9.25x8", [12.5, 9.25, 8]],
    ["25,4 x 12.7 x 2.54 cm", [10, 5, 1]],
])("the box size %j is %j inches", (text, expected) => {
    expect(boxSizeSchema.parse(text)).toEqual(expected);
});

test.each([
    "",
    "1298",
    "12x9",
    "12x9x8x2",
    "12x0x8",
    "12,9,8",
    "12in x 9cm x 8",
])("the box size %j is refused", text => {
    expect(getMessage(boxSizeSchema, text)).toBe(
        "Enter three sides, like 12 × 9 × 8.",
    );
});

test("a measurement above the API's limit is refused", () => {
    expect(getMessage(weightSchema, "1000")).toBe("That’s too heavy.");
    expect(getMessage(boxSizeSchema, "1000x9x8")).toBe(
        "That box is too large.",
    );
});
