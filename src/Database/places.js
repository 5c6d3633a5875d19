import { createRow, deleteRow, updateRow } from "../Sync/edits";
import { placesTable } from "./tables/places";

export function listPlaces(database) {
    return database.execute(
        "SELECT * FROM places ORDER BY label COLLATE NOCASE",
    );
}

export function createPlace(transaction, fields) {
    return createRow(transaction, placesTable, fields);
}

export function updatePlace(transaction, { id, ...fields }) {
    return updateRow(transaction, placesTable, id, fields);
}

export function deletePlace(transaction, id) {
    return deleteRow(transaction, placesTable, id);
}
