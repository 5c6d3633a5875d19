import { screen } from "@testing-library/react-native";
import { createConnectionOpener } from "../../../test/database";
import { pressButton, renderApp } from "../../../test/renderApp";

test("a restart recovers from a database that failed to open", async () => {
    // React logs the error that the boundary catches.
    jest.spyOn(console, "error").mockImplementation(() => {});
    const openConnection = jest
        .fn(createConnectionOpener())
        .mockImplementationOnce(() => {
            throw new Error("database is locked");
        });
    await renderApp({ services: { openConnection } });

    await pressButton("Restart Flipcrate");

    expect(await screen.findByText("Hi, Jordan")).toBeOnTheScreen();
});
