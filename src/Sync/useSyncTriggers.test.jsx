import { act } from "@testing-library/react-native";
import { AppState } from "react-native";
import { flushUpdates, renderApp } from "../../test/renderApp";
import { createTestServices } from "../../test/services";

test("returning to the foreground replaces the WebSocket", async () => {
    const close = jest.fn();
    const openSocket = jest.fn(() => ({ close }));
    const network = { ...createTestServices({}).network, openSocket };
    await renderApp({ services: { network } });

    act(() => {
        for (const [, onChange] of [...AppState.addEventListener.mock.calls]) {
            onChange("active");
        }
    });
    await flushUpdates();

    expect(close).toHaveBeenCalledTimes(1);
    expect(openSocket).toHaveBeenCalledTimes(2);
});
