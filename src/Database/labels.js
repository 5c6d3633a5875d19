import { decodeRow } from "./columnTypes";
import { PAGE_SIZE } from "./rows";
import { labelsTable } from "./tables/labels";

// The join hides the label of a sale that was deleted offline.
const SELECT_LABELS = `
    SELECT labels.*, title, variant, quantity, platform, soldAt, shipState
    FROM labels CROSS JOIN sales ON sales.id = labels.saleId`;

async function selectLabel(database, column, value) {
    const [row] = await database.execute(
        `${SELECT_LABELS} WHERE labels.${column} = ?`,
        [value],
    );
    return row ? decodeRow(labelsTable, row) : null;
}

/** Returns a label with its sale's item and ship state, or null. */
export function getLabel(database, id) {
    return selectLabel(database, "id", id);
}

export function findSaleLabel(database, saleId) {
    return selectLabel(database, "saleId", saleId);
}

/** Returns the page after `lastLabel`, newest first. */
export async function listLabels(database, lastLabel) {
    const rows = await database.execute(
        `${SELECT_LABELS}
         ${lastLabel ? "WHERE (labels.createdAt, labels.id) < (?, ?)" : ""}
         ORDER BY labels.createdAt DESC, labels.id DESC LIMIT ${PAGE_SIZE}`,
        lastLabel ? [lastLabel.createdAt, lastLabel.id] : [],
    );
    return rows.map(row => decodeRow(labelsTable, row));
}
