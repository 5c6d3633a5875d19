// A shipment is a sale with the `labelId` and `isSharedWithPackers` of its label, or null in both.
// These queries read only columns that a packer's rows have.
import { getBarcodeKey } from "../Domain/products";
import { decodeRow } from "./columnTypes";
import { PAGE_SIZE } from "./rows";
import { labelsTable } from "./tables/labels";

const UNSHIPPED_STATES = ["to_pack", "packed"];
const IS_UNSHIPPED = "shipState IN ('to_pack', 'packed')";
const SHIPMENTS = "sales LEFT JOIN labels ON labels.saleId = sales.id";

/** Returns the page of shipments that meet `condition` after `lastShipment`, oldest sale first. */
async function selectShipments(database, condition, parameters, lastShipment) {
    const cursor = lastShipment
        ? [lastShipment.soldAt, lastShipment.createdAt, lastShipment.id]
        : [];
    const rows = await database.execute(
        `SELECT sales.*, labels.id AS labelId, isSharedWithPackers FROM ${SHIPMENTS}
         WHERE ${condition} ${lastShipment ? "AND (soldAt, sales.createdAt, sales.id) > (?, ?, ?)" : ""}
         ORDER BY soldAt, sales.createdAt, sales.id LIMIT ${PAGE_SIZE}`,
        [...parameters, ...cursor],
    );
    return rows.map(row => decodeRow(labelsTable, row));
}

export async function getShipment(database, saleId) {
    const [shipment] = await selectShipments(database, "sales.id = ?", [
        saleId,
    ]);
    return shipment ?? null;
}

/** Returns the page after `lastShipment`: sales to pack, then packed ones. */
export async function listUnshipped(database, lastShipment) {
    const startIndex = lastShipment
        ? UNSHIPPED_STATES.indexOf(lastShipment.shipState)
        : 0;
    const pages = await Promise.all(
        UNSHIPPED_STATES.slice(startIndex).map((shipState, index) =>
            selectShipments(
                database,
                "shipState = ?",
                [shipState],
                index === 0 ? lastShipment : null,
            ),
        ),
    );
    return pages.flat().slice(0, PAGE_SIZE);
}

export function listUnlabeled(database, lastShipment) {
    return selectShipments(
        database,
        `${IS_UNSHIPPED} AND labels.id IS NULL`,
        [],
        lastShipment,
    );
}

export function listUnshippedByBarcode(database, barcode) {
    return selectShipments(database, `${IS_UNSHIPPED} AND barcodeKey = ?`, [
        getBarcodeKey(barcode),
    ]);
}

/** Returns the shipment whose label or package has one of `trackingNumbers`, or null. */
export async function findShipmentByNumber(database, trackingNumbers) {
    const [shipment] = await selectShipments(
        database,
        `sales.id IN (
            SELECT coalesce(packages.saleId, labels.saleId) FROM json_each(?) AS numbers
            LEFT JOIN packages ON packages.trackingNumber = numbers.value
            LEFT JOIN labels ON labels.trackingNumber = numbers.value
        )`,
        [JSON.stringify(trackingNumbers)],
    );
    return shipment ?? null;
}

export async function countUnshipped(database) {
    const [counts] = await database.execute(
        `SELECT count(*) FILTER (WHERE shipState = 'to_pack') AS toPack,
            count(*) FILTER (WHERE shipState = 'packed') AS packed,
            count(*) - count(labels.id) AS unlabeled
         FROM ${SHIPMENTS} WHERE ${IS_UNSHIPPED}`,
    );
    return counts;
}
