import { connectLiveUpdates } from "./liveUpdates";

const SUBSCRIPTION = { accessToken: "access-1", teamId: "team-1" };

jest.useFakeTimers();

function connectTestSocket() {
    const sockets = [];
    const synchronize = jest.fn();
    const disconnect = connectLiveUpdates({
        apiUrl: "https://api.example.com/",
        openSocket(url) {
            sockets.push({ url, send: jest.fn(), close: jest.fn() });
            return sockets.at(-1);
        },
        getSubscription: () => SUBSCRIPTION,
        synchronize,
    });
    return { sockets, synchronize, disconnect };
}

test("the socket's URL follows the API's and holds no token", () => {
    expect(connectTestSocket().sockets[0].url).toBe(
        "wss://api.example.com/sync/changes",
    );
});

test("the first message subscribes", () => {
    const [socket] = connectTestSocket().sockets;

    socket.onopen();

    expect(socket.send).toHaveBeenCalledWith(JSON.stringify(SUBSCRIPTION));
});

test("a message starts a sync", () => {
    const { sockets, synchronize } = connectTestSocket();

    sockets[0].onmessage();

    expect(synchronize).toHaveBeenCalledTimes(1);
});

test("denied access starts a sync", () => {
    const { sockets, synchronize } = connectTestSocket();

    sockets[0].onclose({ code: 4403 });

    expect(synchronize).toHaveBeenCalledTimes(1);
});

test("a lost connection is opened again", () => {
    const { sockets } = connectTestSocket();

    sockets[0].onclose({ code: 1006 });
    jest.advanceTimersByTime(1000);

    expect(sockets).toHaveLength(2);
});

test("disconnecting cancels a pending reconnection", () => {
    const { sockets, disconnect } = connectTestSocket();
    sockets[0].onclose({ code: 1006 });

    disconnect();
    jest.runOnlyPendingTimers();

    expect(sockets).toHaveLength(1);
});
