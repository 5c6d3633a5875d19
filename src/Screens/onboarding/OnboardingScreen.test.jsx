import { pressButton, renderApp } from "../../../test/renderApp";
import { navigationRef } from "../../Routes/navigation";

test.each([
    ["Add inbox", "AddInbox"],
    ["Add a place", "PlaceForm"],
    ["Skip", "Home"],
])("%s opens %s", async (label, routeName) => {
    await renderApp({ route: "Onboarding" });

    await pressButton(label);

    expect(navigationRef.getCurrentRoute().name).toBe(routeName);
});
