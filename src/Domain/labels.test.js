import { describeRateAdvantage } from "./labels";

test.each([
    [
        ["2026-11-24", "2026-11-25", "2026-11-20"],
        ["Cheapest", undefined, "Fastest"],
    ],
    [
        ["2026-11-20", "2026-11-20"],
        ["Cheapest", undefined],
    ],
    [
        [null, null],
        ["Cheapest", undefined],
    ],
    [["2026-11-20"], [undefined]],
])("rates with the ETAs %j are marked %j", (etas, expected) => {
    const rates = etas.map(eta => ({ eta }));

    expect(
        rates.map(rate => describeRateAdvantage(rate, rates)?.label),
    ).toEqual(expected);
});
