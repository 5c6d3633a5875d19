import { AxiosError } from "axios";

/** Thrown by a handler to answer with an error. */
export class HttpError extends Error {
    constructor(
        status,
        { code = "invalid", message = "Refused", fields = {} } = {},
    ) {
        super(message);
        this.response = { status, data: { code, message, fields } };
    }
}

/**
 * An axios adapter that answers from `handlers`, such as { "POST /sync": request => body }.
 * A request without a handler fails as it would offline.
 */
export function createHttpAdapter(handlers) {
    return async config => {
        const handleRequest =
            handlers[`${config.method.toUpperCase()} ${config.url}`];
        if (!handleRequest) {
            throw new AxiosError(
                `No handler for url=${config.url}`,
                AxiosError.ERR_NETWORK,
                config,
            );
        }
        try {
            const body =
                typeof config.data === "string"
                    ? JSON.parse(config.data)
                    : config.data;
            return {
                status: 200,
                config,
                data: await handleRequest({ ...config, body }),
            };
        } catch (error) {
            throw new AxiosError(
                error.message,
                error.code,
                config,
                null,
                error.response,
            );
        }
    };
}
