import { AxiosError } from "axios";
import { createHttpAdapter, HttpError } from "../../test/http";
import { createApiClient } from "./client";

const EXPIRED_TOKENS = { accessToken: "expired", refreshToken: "refresh-1" };
const ROTATED_TOKENS = { accessToken: "valid", refreshToken: "refresh-2" };

function requireValidToken({ headers }) {
    if (headers.Authorization !== "Bearer valid") {
        throw new HttpError(401);
    }
    return "accepted";
}

function createFailingHandler(error) {
    return () => Promise.reject(error);
}

function createClient(handlers) {
    const session = {
        tokens: EXPIRED_TOKENS,
        teamId: "team-1",
        setTokens: tokens => Object.assign(session, { tokens }),
    };
    const client = createApiClient({
        httpAdapter: createHttpAdapter({
            "GET /me": requireValidToken,
            ...handlers,
        }),
        getSession: () => session,
    });
    return { client, session };
}

test("a request names the session's team", async () => {
    const { client } = createClient({
        "GET /me": ({ headers }) => headers["X-Team-Id"],
    });

    expect((await client.get("/me")).data).toBe("team-1");
});

test("a request times out after 15 seconds", async () => {
    const { client } = createClient({ "GET /me": ({ timeout }) => timeout });

    expect((await client.get("/me")).data).toBe(15_000);
});

test("a 401 is retried with refreshed tokens", async () => {
    const { client } = createClient({
        "POST /auth/refresh": () => ROTATED_TOKENS,
    });

    expect((await client.get("/me")).data).toBe("accepted");
});

test("concurrent requests share one refresh", async () => {
    const handleRefresh = jest.fn(() => ROTATED_TOKENS);
    const { client } = createClient({ "POST /auth/refresh": handleRefresh });

    await Promise.all([client.get("/me"), client.get("/me")]);

    expect(handleRefresh).toHaveBeenCalledTimes(1);
});

test("a refused refresh clears the tokens", async () => {
    const { client, session } = createClient({
        "POST /auth/refresh": createFailingHandler(new HttpError(401)),
    });

    await expect(client.get("/me")).rejects.toMatchObject({ status: 401 });
    expect(session.tokens).toBeNull();
});

test("a refresh that fails offline keeps the tokens", async () => {
    const { client, session } = createClient();

    await expect(client.get("/me")).rejects.toMatchObject({ code: "offline" });
    expect(session.tokens).toEqual(EXPIRED_TOKENS);
});

test.each([
    ["timeout", { code: AxiosError.ECONNABORTED }],
    ["not_allowed", new HttpError(403, { code: "not_allowed" })],
    ["server_error", { response: { status: 502, data: "<html>" } }],
])("a failure is reported as %s", async (code, error) => {
    const { client } = createClient({ "GET /me": createFailingHandler(error) });

    await expect(client.get("/me")).rejects.toMatchObject({ code });
});
