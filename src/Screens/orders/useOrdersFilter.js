import { useEffect, useState } from "react";
import { useDebouncedSearch } from "../../Components/useDebouncedSearch";
import { useCalendar } from "../../Config/team";
import { useLocalMutation } from "../../Database/hooks";
import { clearNewCancellations } from "../../Database/orderEdits";
import { getMonthRange } from "../../Domain/dates";

/**
 * Holds the `criteria` of the Orders tab: { searchText, month, status, hasNewCancellation }.
 * New route `params` replace them. `filter` is their OrderFilter.
 */
export function useOrdersFilter(params) {
    const { timeZone } = useCalendar();
    const [criteria, setCriteria] = useState(params ?? {});
    const [appliedParams, setAppliedParams] = useState(params);
    if (params !== appliedParams) {
        setAppliedParams(params);
        setCriteria(params ?? {});
    }
    const updateCriteria = changes =>
        setCriteria(current => ({ ...current, ...changes }));

    // Opening the new cancellations clears their flag, so the list switches to their IDs first.
    const { mutate: clearCancellations } = useLocalMutation(async transaction =>
        updateCriteria({ orderIds: await clearNewCancellations(transaction) }),
    );
    const { month, status, orderIds } = criteria;
    const hasNewCancellation = criteria.hasNewCancellation && !orderIds;
    useEffect(() => {
        if (hasNewCancellation) {
            clearCancellations();
        }
    }, [hasNewCancellation, clearCancellations]);

    const debouncedText = useDebouncedSearch(criteria.searchText);
    const searchText = criteria.searchText && debouncedText;
    // Text in the search field hides the month button, so a search covers all months.
    const range =
        month && !searchText ? getMonthRange(month, timeZone) : undefined;

    return {
        criteria,
        setCriteria,
        updateCriteria,
        filter: { searchText, status, range, orderIds, hasNewCancellation },
    };
}
