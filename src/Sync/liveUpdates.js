import { endpoints } from "../Api/endpoints";

const ACCESS_DENIED_CLOSE_CODE = 4403;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Keeps the WebSocket open and calls `synchronize` on its messages. Returns a disconnect function. */
export function connectLiveUpdates({
    apiUrl,
    openSocket,
    getSubscription,
    synchronize,
}) {
    const url =
        apiUrl.replace(/^http/, "ws").replace(/\/$/, "") +
        endpoints.syncChanges;
    let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    let reconnectTimer;
    let socket;

    function connectSocket() {
        socket = openSocket(url);
        socket.onopen = () => socket.send(JSON.stringify(getSubscription()));
        socket.onmessage = () => {
            reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
            synchronize();
        };
        socket.onclose = ({ code }) => {
            if (code === ACCESS_DENIED_CLOSE_CODE) {
                // The sync refreshes an expired token, or learns of a changed membership.
                synchronize();
            }
            reconnectTimer = setTimeout(connectSocket, reconnectDelayMs);
            reconnectDelayMs = Math.min(
                2 * reconnectDelayMs,
                MAX_RECONNECT_DELAY_MS,
            );
        };
    }

    connectSocket();
    return function disconnectSocket() {
        clearTimeout(reconnectTimer);
        socket.onclose = null;
        socket.close();
    };
}
