import {
    act,
    cleanup,
    fireEvent,
    render,
    screen,
} from "@testing-library/react-native";
import App from "../src/App";
import { openRoute } from "../src/Routes/navigation";
import { startRuntime, stopRuntime } from "../src/runtime";
import { useSyncStore } from "../src/stores/syncStore";
import { seedRows } from "./database";
import { buildMembership, buildPage, buildSession } from "./factories/session";
import { createTestServices } from "./services";

// 9:41 AM on Thursday in the team's time zone.
export const TEST_INSTANT = "2026-11-19T14:41:00Z";

beforeEach(() => {
    jest.useFakeTimers({ now: new Date(TEST_INSTANT) });
});

afterEach(async () => {
    cleanup();
    await stopRuntime();
    jest.clearAllTimers();
});

/** Lets pending promises, queries and debounced input finish. */
export function flushUpdates() {
    return act(() => jest.advanceTimersByTimeAsync(300));
}

/**
 * Renders the whole app, signed in unless `session` is null, with `rows` stored and `route` open.
 * Without a "POST /sync" handler, edits stay queued for the test to inspect.
 */
export async function renderApp({
    role,
    team,
    session = buildSession({ memberships: [buildMembership({ role, team })] }),
    rows = {},
    route,
    params,
    handlers,
    services: serviceOverrides,
} = {}) {
    const membership = session?.user.memberships[0];
    const services = {
        ...createTestServices({
            "GET /sync": () => buildPage({ membership }),
            ...handlers,
        }),
        ...serviceOverrides,
    };
    if (session) {
        const state = {
            user: session.user,
            tokens: session.tokens,
            teamId: membership?.team.id,
        };
        await services.secureStorage.setItem(
            "session",
            JSON.stringify({ version: 1, state }),
        );
    }
    await startRuntime(services);
    const database = useSyncStore.getState().replica?.database;
    if (database) {
        await seedRows(database, rows);
    }

    render(<App services={services} />);
    await flushUpdates();
    if (route) {
        act(() => openRoute(route, params));
    }
    await flushUpdates();
    return { database, services };
}

export async function pressButton(name, role = "button") {
    fireEvent.press(await screen.findByRole(role, { name }));
    await flushUpdates();
}

export async function fillField(label, text) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
    await flushUpdates();
}
