import { screen } from "@testing-library/react-native";
import { listMutations } from "../../../test/database";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";

async function openEditedRule() {
    const feeRules = [
        { id: "rule-1", platform: "eBay", basisPoints: 800, fixedAmount: 40 },
    ];
    const app = await renderApp({ rows: { feeRules }, route: "FeeRules" });
    await pressButton(/8% \+ \$0\.40/);
    return app;
}

test.each(["100", "a tenth", ""])(
    "the percentage %j is refused",
    async text => {
        await openEditedRule();

        await fillField("Percent of price", text);
        await pressButton("Save estimate");

        expect(screen.getByRole("alert")).toHaveTextContent(
            "Enter 0 to 99.99, like 13.6.",
        );
    },
);

test("Reset restores the usual rate", async () => {
    const { database } = await openEditedRule();

    await pressButton("Reset");
    await pressButton("Save estimate");

    expect(await listMutations(database)).toMatchObject([
        { entityId: "rule-1", changedFields: { basisPoints: 1360 } },
    ]);
});
