import { getBarcodeKey, getTitleKey, resolveMerges } from "./products";

test.each([
    [
        { title: "Pokémon™ TCG: Scarlet & Violet" },
        { title: " POKEMON TCG – Scarlet and Violet " },
    ],
    [
        { title: "Men’s Kobe 6", variant: "Size: 10.5" },
        { title: "Mens Kobe 6", variant: "10.5" },
    ],
])("%j and %j are one product", (firstLot, secondLot) => {
    expect(getTitleKey(firstLot)).toBe(getTitleKey(secondLot));
});

test.each([
    [
        { title: "Kobe 6", variant: "10" },
        { title: "Kobe 6", variant: "10.5" },
    ],
    [{ title: "Galaxy S24" }, { title: "Galaxy S24+" }],
    [{ title: "ポケモン" }, { title: "ワンピース" }],
    [
        { title: "Jordan 4", variant: "11" },
        { title: "Jordan", variant: "4 11" },
    ],
])("%j and %j are different products", (firstLot, secondLot) => {
    expect(getTitleKey(firstLot)).not.toBe(getTitleKey(secondLot));
});

test("a chain of merges resolves to its last target", () => {
    const merges = [
        { sourceKey: "a", targetKey: "b" },
        { sourceKey: "b", targetKey: "c" },
    ];

    expect(Object.fromEntries(resolveMerges(merges))).toEqual({
        a: "c",
        b: "c",
    });
});

test("of two opposite merges the first wins", () => {
    const merges = [
        { sourceKey: "a", targetKey: "b" },
        { sourceKey: "b", targetKey: "a" },
    ];

    expect(Object.fromEntries(resolveMerges(merges))).toEqual({ a: "b" });
});

test.each(["0012345678905", "0 12345 67890 5"])(
    "%s is the UPC 012345678905",
    code => {
        expect(getBarcodeKey(code)).toBe(getBarcodeKey("012345678905"));
    },
);
