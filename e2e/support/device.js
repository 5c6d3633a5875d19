// A device is the app's API client, sync engine and SQLite database, running in Node.
import axios from "axios";
import { Agent } from "node:http";
import { setImmediate } from "node:timers/promises";
import WebSocket from "ws";
import { acceptInvitation } from "../../src/Api/account";
import { createApiClient } from "../../src/Api/client";
import { inviteMember } from "../../src/Api/team";
import { createDatabase } from "../../src/Database/createDatabase";
import { migrateDatabase } from "../../src/Database/migrate";
import { migrations } from "../../src/Database/migrations";
import { connectLiveUpdates } from "../../src/Sync/liveUpdates";
import { createSyncEngine } from "../../src/Sync/syncEngine";
import { openTestConnection } from "../../test/database";
import { createEmailAddress } from "./server";

// Without keep-alive, a request cannot race the server closing an idle connection.
const httpAgent = new Agent({ keepAlive: false });

/** An axios adapter. */
export function sendRequest(request) {
    return axios.getAdapter("http")({ ...request, httpAgent, proxy: false });
}

export function createLoginClient(login, httpAdapter = sendRequest) {
    const { apiUrl } = login;
    return createApiClient({ apiUrl, httpAdapter, getSession: () => login });
}

/** Returns a login, { apiUrl, tokens, user, teamId }. A new address gets a new Business team. */
export async function signIn(apiUrl, email = createEmailAddress()) {
    const response = await createLoginClient({ apiUrl }).post("/dev/login", {
        email,
        plan: "business",
    });
    const { tokens, user } = response.data;
    return { apiUrl, tokens, user, teamId: user.memberships[0]?.team.id };
}

/** Returns the login of a new helper on the team of `ownerLogin`. */
export async function addHelper(ownerLogin) {
    const email = createEmailAddress();
    const member = await inviteMember(createLoginClient(ownerLogin), {
        email,
        role: "helper",
    });
    const login = await signIn(ownerLogin.apiUrl, email);
    await acceptInvitation(createLoginClient(login), member.id);
    return { ...login, teamId: ownerLogin.teamId };
}

export async function openDevice(
    login,
    { databasePath, httpAdapter, listener } = {},
) {
    const { apiUrl, teamId, tokens } = login;
    const connection = openTestConnection(databasePath);
    const database = createDatabase({
        async execute(sql, parameters) {
            // On a phone SQLite has its own thread, so other events run between statements.
            await setImmediate();
            return connection.execute(sql, parameters);
        },
    });
    await migrateDatabase(database, migrations);
    const apiClient = createLoginClient(login, httpAdapter);
    const { synchronize, runEdit, stop } = createSyncEngine({
        database,
        apiClient,
        teamId,
        listener,
    });
    let disconnectSocket;

    return {
        database,
        synchronize,
        runEdit,

        connectSocket(onError) {
            disconnectSocket = connectLiveUpdates({
                apiUrl,
                openSocket: url => new WebSocket(url).on("error", onError),
                getSubscription: () => ({
                    accessToken: tokens.accessToken,
                    teamId,
                }),
                synchronize,
            });
        },

        /** Like the end of the app's process: an open transaction and a response in flight are lost. */
        async terminate() {
            stop();
            disconnectSocket?.();
            // A test connection's deleteFile only closes it.
            await connection.deleteFile();
        },
    };
}
