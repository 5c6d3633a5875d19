import { useCalendar } from "../../Config/team";
import { useLocalQuery, usePagedQuery } from "../../Database/hooks";
import { countPackages, listPackages } from "../../Database/packages";

export function usePackagePages(group, direction) {
    const filter = { group, direction, calendar: useCalendar() };
    return usePagedQuery(["packages", filter], (database, lastRow) =>
        listPackages(database, { ...filter, lastRow }),
    );
}

/** Returns 0 while it loads. */
export function usePackageCount(group, direction) {
    const filter = { group, direction, calendar: useCalendar() };
    const countQuery = useLocalQuery(["packageCount", filter], database =>
        countPackages(database, filter),
    );
    return countQuery.data ?? 0;
}
