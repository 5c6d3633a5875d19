import { getMonth } from "../Domain/dates";
import { countInboxes, listFailedInboxes } from "./inboxes";
import {
    countMonthOrders,
    countNewCancellations,
    hasOrders,
    listNewCancellations,
} from "./orders";
import { countPackages, listPackages } from "./packages";
import { countReviewEntries } from "./review";

const MAX_PACKAGE_COUNT = 5;
const MAX_CANCELLATION_COUNT = 200;

export async function getDashboard(database, calendar) {
    const countGroup = group => countPackages(database, { group, calendar });
    const arrivingCount = await countGroup("today");
    const packageGroup = arrivingCount > 0 ? "today" : "inTransit";
    return {
        hasOrders: await hasOrders(database),
        inboxCount: await countInboxes(database),
        monthOrderCount: await countMonthOrders(
            database,
            getMonth(calendar.today),
            calendar.timeZone,
        ),
        arrivingCount,
        inTransitCount: await countGroup("inTransit"),
        exceptionCount: await countGroup("exception"),
        cancellationCount: await countNewCancellations(database),
        cancellations: await listNewCancellations(
            database,
            MAX_CANCELLATION_COUNT,
        ),
        reviewCount: await countReviewEntries(database),
        failedInboxes: await listFailedInboxes(database),
        packageGroup,
        packages: await listPackages(database, {
            group: packageGroup,
            calendar,
            limit: MAX_PACKAGE_COUNT,
        }),
    };
}
