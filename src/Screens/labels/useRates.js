import { useQuery } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";

import { fetchRates } from "../../Api/labels";
import { useServices } from "../../Config/services";
import { recipientSchema } from "../../Domain/labels";
import { useIsOffline } from "../../stores/syncStore";

const TYPING_DELAY_MS = 250;

function describeMissingInput({ sale, place, parcel }) {
    if (!place) {
        return "Add the place you ship from to see rates.";
    }
    if (!recipientSchema.safeParse(sale).success) {
        return "Add the buyer’s full address to see rates.";
    }
    return parcel ? null : "Enter the weight and box size to see rates.";
}

function buildRateQuery({ sale, place, parcel }) {
    return {
        saleId: sale.id,
        placeId: place?.id,
        recipient: {
            name: sale.buyerName,
            street: sale.buyerStreet,
            city: sale.buyerCity,
            state: sale.buyerState,
            postalCode: sale.buyerPostalCode,
        },
        parcel,
    };
}

/**
 * Loads the rates for `inputs` ({ sale, place, parcel }). Any change clears `ratesQuery.data` at
 * once, so that a rate for earlier inputs cannot be bought.
 */
export function useRates(inputs) {
    const { apiClient, syncEngine } = useServices();
    const isOffline = useIsOffline();
    const missingInputMessage = describeMissingInput(inputs);
    const rateQuery = buildRateQuery(inputs);
    const inputKey = JSON.stringify([rateQuery, inputs.place]);
    const [debouncedKey] = useDebounce(inputKey, TYPING_DELAY_MS);

    const ratesQuery = useQuery({
        queryKey: ["labelRates", inputKey],
        async queryFn() {
            // The sale or the place may still be in the mutation queue.
            await syncEngine.synchronize();
            return fetchRates(apiClient, rateQuery);
        },
        enabled:
            !missingInputMessage && !isOffline && inputKey === debouncedKey,
        // A rate's token buys one label, so a later visit needs new ones.
        gcTime: 0,
        staleTime: Infinity,
    });
    return { ratesQuery, missingInputMessage, inputKey };
}
