import { getLocalDay } from "../../Domain/dates";
import { describePackageStatus } from "../../Domain/packages";
import { createSqlDataSet } from "./createSqlDataSet";

const STATUS_INSTANT =
    "coalesce(packages.deliveredAt, lastEventAt, packages.createdAt)";

/** Joins a column of a package's orders with commas. */
const selectOrderValues = column => `(
    SELECT group_concat(${column}, ', ')
    FROM json_each(orderIds) CROSS JOIN orders ON orders.id = value
) AS ${column}`;

/** One row per package, dated by its delivery or else by its latest event. */
export const packagesDataSet = createSqlDataSet({
    columns: {
        day: ["Date", "text"],
        status: ["Status", "text"],
        direction: ["Direction", "text"],
        carrier: ["Carrier", "text"],
        trackingNumber: ["Tracking number", "identifier"],
        eta: ["Expected on", "text"],
        retailer: ["Retailer", "text"],
        orderNumber: ["Order number", "identifier"],
        placeLabel: ["Place", "text"],
        destinationText: ["Address", "text"],
    },
    selection: `${STATUS_INSTANT} AS statusAt, status, isStorePickup, direction, carrier,
        trackingNumber, eta, places.label AS placeLabel, destinationText,
        ${selectOrderValues("retailer")}, ${selectOrderValues("orderNumber")}`,
    source: "packages",
    keyColumn: "packages.rowid",
    lookups: "LEFT JOIN places ON places.id = placeId",
    condition: `${STATUS_INSTANT} >= startInstant AND ${STATUS_INSTANT} < endInstant`,
    sortOrder: `${STATUS_INSTANT}, packages.id`,
    deriveFields: (parcel, { timeZone }) => ({
        day: getLocalDay(parcel.statusAt, timeZone),
        status: describePackageStatus(parcel).label,
        direction: parcel.direction === "inbound" ? "Inbound" : "Outbound",
    }),
});
