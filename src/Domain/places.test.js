import { findPostalCode, joinAddressLines } from "./places";

test.each([
    ["418 Alder Row, Columbus, OH 43215", "43215"],
    ["418 Alder Row\nColumbus OH 43215-1234\nUnited States\n", "43215"],
    ["12345 Alder Row, Columbus, OH 43215, USA.", "43215"],
    ["1 Bay St, Toronto, ON m5j 2n8", "M5J 2N8"],
    ["12345 Alder Row, Columbus, OH", ""],
    ["12345", ""],
    ["PO Box 12345", ""],
])("findPostalCode(%j) is %j", (addressText, expected) => {
    expect(findPostalCode(addressText)).toBe(expected);
});

test("joinAddressLines puts a pasted address on one line", () => {
    expect(joinAddressLines("418 Alder Row,\r\n Columbus\nOH")).toBe(
        "418 Alder Row, Columbus, OH",
    );
});
