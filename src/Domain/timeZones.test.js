import { listTimeZoneOptions } from "./timeZones";

test("an alias is described by the zone that it belongs to", () => {
    expect(listTimeZoneOptions(["America/Detroit"])[0]).toMatchObject({
        id: "America/Detroit",
        title: "Detroit",
        subtitle: "Eastern Time · United States",
    });
});

test("a zone without a country is still listed", () => {
    expect(listTimeZoneOptions(["UTC"])[0]).toMatchObject({
        id: "UTC",
        subtitle: "",
    });
});

test("zones of the same country come before the rest", () => {
    expect(listTimeZoneOptions(["Australia/Sydney"])[1].subtitle).toMatch(
        /Australia$/,
    );
});
