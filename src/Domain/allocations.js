// A portion is some units of one lot: { inventoryItemId, quantity, unitCost }.
// Sales store theirs as `allocations`, and refunds as `restocks`, without the cost.
import { sumBy } from "./sums";

export function countUnits(portions) {
    return sumBy(portions, portion => portion.quantity);
}

/** Returns the first `quantity` units of `portions`, with one portion per lot. */
export function takeUnits(portions, quantity) {
    const portionsByLot = new Map();
    let missingCount = quantity;
    for (const portion of portions) {
        const takenCount = Math.min(portion.quantity, missingCount);
        if (takenCount > 0) {
            const previousCount =
                portionsByLot.get(portion.inventoryItemId)?.quantity ?? 0;
            portionsByLot.set(portion.inventoryItemId, {
                ...portion,
                quantity: previousCount + takenCount,
            });
            missingCount -= takenCount;
        }
    }
    return [...portionsByLot.values()];
}

function countLotUnits(portions, lotId) {
    return countUnits(
        portions.filter(({ inventoryItemId }) => inventoryItemId === lotId),
    );
}

/** Returns `portions` less the units of `removedPortions`. */
export function subtractUnits(portions, removedPortions) {
    return portions.map(portion => ({
        ...portion,
        quantity:
            portion.quantity -
            countLotUnits(removedPortions, portion.inventoryItemId),
    }));
}

/** Whether `portions` have at least as many units of each lot as `requiredPortions`. */
export function includesUnits(portions, requiredPortions) {
    return requiredPortions.every(
        ({ inventoryItemId }) =>
            countLotUnits(portions, inventoryItemId) >=
            countLotUnits(requiredPortions, inventoryItemId),
    );
}

/** Returns null if one of `portions` has no cost. */
export function calculateCost(portions) {
    return portions.some(({ unitCost }) => unitCost === null)
        ? null
        : sumBy(portions, ({ quantity, unitCost }) => quantity * unitCost);
}

export function serializePortions(portions) {
    return portions.map(({ inventoryItemId, quantity }) => ({
        inventoryItemId,
        quantity,
    }));
}
