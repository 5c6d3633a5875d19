import { keepPreviousData } from "@tanstack/react-query";
import { useCalendar } from "../../Config/team";
import { useLocalQuery, usePagedQuery } from "../../Database/hooks";
import { countOrdersByStatus, listOrdersByDay } from "../../Database/orders";

/**
 * Returns the paged query of the orders that match `filter`, and their counts by status.
 * @param {import("../../Database/orderFilter").OrderFilter} filter
 */
export function useOrderList(filter) {
    const { timeZone } = useCalendar();
    const ordersQuery = usePagedQuery(
        ["orders", filter, timeZone],
        (database, lastRow) =>
            listOrdersByDay(database, { filter, timeZone, lastRow }),
    );
    const countFilter = { ...filter, status: undefined };
    const countsQuery = useLocalQuery(
        ["orderStatusCounts", countFilter],
        database => countOrdersByStatus(database, countFilter),
        { placeholderData: keepPreviousData },
    );
    return { ordersQuery, statusCounts: countsQuery.data };
}
