import NetInfo from "@react-native-community/netinfo";

// The default reachability check polls a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
    httpAdapter: "xhr",
    openSocket: url => new WebSocket(url),
    subscribe: onChange =>
        NetInfo.addEventListener(state =>
            onChange(state.isConnected !== false),
        ),
};
