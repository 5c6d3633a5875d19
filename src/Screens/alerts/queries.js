import { useCalendar } from "../../Config/team";
import { countUnreadAlerts } from "../../Database/alerts";
import { useLocalQuery } from "../../Database/hooks";
import { listDuePickups } from "../../Database/reminders";

// A reminder becomes due without any row changing.
const DUE_CHECK_INTERVAL_MS = 60_000;

export function useUnreadAlertCount() {
    return useLocalQuery(["unreadAlertCount"], countUnreadAlerts).data ?? 0;
}

export function useDuePickups() {
    const { timeZone } = useCalendar();
    const pickupsQuery = useLocalQuery(
        ["duePickups", timeZone],
        database => listDuePickups(database, timeZone),
        {
            refetchInterval: DUE_CHECK_INTERVAL_MS,
            staleTime: DUE_CHECK_INTERVAL_MS,
        },
    );
    return pickupsQuery.data ?? [];
}
