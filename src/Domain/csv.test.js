import { parseCsv } from "../../test/csv";
import { createCsvWriter } from "./csv";

function writeCsv(columns, rows) {
    const writer = createCsvWriter(columns);
    writer.addRows(rows);
    return writer.getContent();
}

function writeCell(format, value) {
    const columns = { value: ["Value", format], next: ["Next", "text"] };
    const [record] = parseCsv(writeCsv(columns, [{ value, next: "end" }]));
    return record.Value;
}

test("a file has a byte order mark, headings and CRLF line ends", () => {
    expect(writeCsv({ title: ["Item", "text"] }, [{ title: "Pokémon" }])).toBe(
        "\ufeffItem\r\nPokémon",
    );
});

test.each(["=1+1", "+1", "-5.00", "@SUM(A1)", "\t=1", "=1\n+2", '="123"'])(
    "the text %j cannot run as a formula",
    text => {
        expect(writeCell("text", text)).toBe(`'${text}`);
    },
);

test("commas, quotes and line breaks stay inside their cell", () => {
    const text = '12" boxes,\nlarge';

    expect(writeCell("text", text)).toBe(text);
});

test.each([
    [-16_00, "-16.00"],
    [1_200_50, "1200.50"],
    [0, "0.00"],
    [null, ""],
])("the amount %p is written as %j", (cents, expectedCell) => {
    expect(writeCell("amount", cents)).toBe(expectedCell);
});

test.each([
    ["9400111899223197428490", '="9400111899223197428490"'],
    ["012345678905", '="012345678905"'],
    ["12E45", '="12E45"'],
    ["10-12", '="10-12"'],
    ["1Z84F2W90391574821", "1Z84F2W90391574821"],
    ['1"&A1&"', '1"&A1&"'],
    ["=A1", "'=A1"],
])("the identifier %s is written as %s", (identifier, expectedCell) => {
    expect(writeCell("identifier", identifier)).toBe(expectedCell);
});
