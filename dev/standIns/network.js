import axios, { AxiosError } from "axios";
import { useControls } from "../controls";

const sendRequest = axios.getAdapter("xhr");

export const network = {
    async httpAdapter(request) {
        if (useControls.getState().isOffline) {
            throw new AxiosError(
                "isOffline=true",
                AxiosError.ERR_NETWORK,
                request,
            );
        }
        return sendRequest(request);
    },
    openSocket: url => new WebSocket(url),
    subscribe(onChange) {
        onChange(!useControls.getState().isOffline);
        return useControls.subscribe(({ isOffline }) => onChange(!isOffline));
    },
};
