import { createRow, deleteRow, updateRow } from "../Sync/edits";
import { countPackagesByPlace } from "./packages";
import { placesTable } from "./tables/places";

export function listPlaces(database) {
    return database.execute(
        "SELECT * FROM places ORDER BY label COLLATE NOCASE",
    );
}

/** listPlaces, with each place's `todayCount` and `inTransitCount` of packages. */
export async function listPlacesWithCounts(database, calendar) {
    const [places, todayCounts, inTransitCounts] = await Promise.all([
        listPlaces(database),
        countPackagesByPlace(database, { group: "today", calendar }),
        countPackagesByPlace(database, { group: "inTransit", calendar }),
    ]);
    return places.map(place => ({
        ...place,
        todayCount: todayCounts.get(place.id) ?? 0,
        inTransitCount: inTransitCounts.get(place.id) ?? 0,
    }));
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
