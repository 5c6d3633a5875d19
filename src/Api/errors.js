import { AxiosError } from "axios";

const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

/** A failed request. `message` is worded for the user; `fields` holds messages by input name. */
export class ApiError extends Error {
    constructor({ code, message, fields = {}, status = null }) {
        super(message);
        this.code = code;
        this.fields = fields;
        this.status = status;
    }

    /** Whether the same request could succeed later. */
    get isTransient() {
        return this.status === null || this.status >= 500;
    }
}

export function createApiError({ code, response }) {
    if (TIMEOUT_CODES.includes(code)) {
        return new ApiError({
            code: "timeout",
            message: "That took too long to load",
        });
    }
    if (!response) {
        return new ApiError({
            code: "offline",
            message: "That needs a connection",
        });
    }
    const { status, data } = response;
    // A proxy's error page does not have the API's error format.
    return data?.code && data.message
        ? new ApiError({ ...data, status })
        : new ApiError({
              code: "server_error",
              message: "Something went wrong on our side",
              status,
          });
}
