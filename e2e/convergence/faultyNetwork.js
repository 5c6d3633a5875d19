import { AxiosError } from "axios";
import { sendRequest } from "../support/device";

const FAULT_PROBABILITY = 0.4;

/** Returns an axios adapter that injects faults, and the results of all pushes, delivered or not. */
export function createFaultyNetwork(random) {
    const pushResults = [];
    const failedResponses = [];
    const delayedRequests = [];
    const deliveries = [];
    let hasFaults = true;

    async function recordResponse(request) {
        try {
            const response = await sendRequest(request);
            pushResults.push(...(JSON.parse(response.data).results ?? []));
            return response;
        } catch (error) {
            failedResponses.push(
                `${request.method} ${request.url}: ${error.message}`,
            );
            throw error;
        }
    }

    function deliverRequest(request) {
        deliveries.push(recordResponse(request));
        return deliveries.at(-1);
    }

    async function dropRequest() {
        throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    }

    function dropResponse(request) {
        return deliverRequest(request).then(dropRequest);
    }

    function duplicateRequest(request) {
        return Promise.race([deliverRequest(request), deliverRequest(request)]);
    }

    /** The client gives up, and the request arrives after all its later ones. */
    function delayRequest(request) {
        delayedRequests.push(request);
        return dropRequest();
    }

    const faults = [dropRequest, dropResponse, duplicateRequest, delayRequest];

    return {
        pushResults,
        failedResponses,

        httpAdapter(request) {
            const isFaulty = hasFaults && random.pickBoolean(FAULT_PROBABILITY);
            return (isFaulty ? random.pickItem(faults) : deliverRequest)(
                request,
            );
        },

        /** Stops the faults, and resolves once every earlier request has been answered. */
        async stopFaults() {
            hasFaults = false;
            await Promise.allSettled(deliveries);
            for (const request of delayedRequests) {
                await deliverRequest(request);
            }
        },
    };
}
