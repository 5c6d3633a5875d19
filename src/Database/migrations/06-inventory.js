// Triggers derive, in this order: lotMovements → lotStock → products → inventoryTotals.
import {
    buildRefresh,
    buildRefreshTriggers,
    buildSumTriggers,
} from "./triggers";

const syncedTables = [
    `CREATE TABLE inventoryItems (
        id TEXT PRIMARY KEY,
        orderItemId TEXT,
        title TEXT,
        variant TEXT,
        barcode TEXT,
        purchasedQuantity INTEGER,
        purchasedOn TEXT,
        unitCost INTEGER,
        status TEXT,
        titleKey TEXT,
        barcodeKey TEXT
    )`,
    "CREATE INDEX inventoryItemsByOrderItem ON inventoryItems (orderItemId)",
    "CREATE INDEX inventoryItemsByTitle ON inventoryItems (titleKey, purchasedOn, id)",
    "CREATE INDEX inventoryItemsByDay ON inventoryItems (purchasedOn, purchasedQuantity, unitCost)",
    "CREATE INDEX inventoryItemsByBarcode ON inventoryItems (barcodeKey) WHERE barcodeKey IS NOT NULL",
    `CREATE TABLE inventoryAdjustments (
        id TEXT PRIMARY KEY,
        inventoryItemId TEXT,
        kind TEXT,
        quantity INTEGER,
        adjustedOn TEXT,
        recoveredAmount INTEGER
    )`,
    `CREATE TABLE productMerges (
        id TEXT PRIMARY KEY,
        sourceKey TEXT,
        targetKey TEXT,
        createdAt TEXT
    )`,
    // productMerges with its chains resolved.
    "CREATE TABLE productAliases (titleKey TEXT PRIMARY KEY, productKey TEXT) WITHOUT ROWID",
];

// The units that a sale or an adjustment took from a lot. A refund's restock is negative.
const lotMovements = [
    `CREATE TABLE lotMovements (
        entryId TEXT,
        inventoryItemId TEXT,
        kind TEXT,
        day TEXT,
        quantity INTEGER,
        PRIMARY KEY (entryId, inventoryItemId)
    ) WITHOUT ROWID`,
    "CREATE INDEX lotMovementsByLot ON lotMovements (inventoryItemId, kind, quantity)",
    `CREATE VIEW adjustmentMovements AS
    SELECT id AS entryId, inventoryItemId, kind, adjustedOn, quantity FROM inventoryAdjustments`,
    ...buildRefreshTriggers({
        source: "inventoryAdjustments",
        target: "lotMovements",
        buildStatements: row =>
            buildRefresh(
                "lotMovements",
                ["adjustmentMovements"],
                `entryId = ${row}.id`,
            ),
    }),
];

const lots = [
    `CREATE VIEW lots AS
    SELECT *, max(purchasedQuantity - soldQuantity - adjustedQuantity, 0) AS quantity
    FROM (
        SELECT item.*,
            coalesce(
                (SELECT productKey FROM productAliases WHERE titleKey = item.titleKey), titleKey
            ) AS productKey,
            (
                SELECT coalesce(sum(quantity), 0) FROM lotMovements
                WHERE inventoryItemId = item.id AND kind IN ('sale', 'refund')
            ) AS soldQuantity,
            (
                SELECT coalesce(sum(quantity), 0) FROM lotMovements
                WHERE inventoryItemId = item.id AND kind IN ('return', 'write_off')
            ) AS adjustedQuantity,
            EXISTS (
                SELECT 1 FROM lotMovements WHERE inventoryItemId = item.id AND kind = 'return'
            ) AS hasReturns,
            EXISTS (SELECT 1 FROM lotMovements WHERE inventoryItemId = item.id) AS hasMovements
        FROM inventoryItems AS item
    )`,
];

// What each lot adds to its product. `stockRank` is 2 in stock, 1 incoming and 0 with no unit left.
const lotStock = [
    `CREATE TABLE lotStock (
        id TEXT PRIMARY KEY,
        productKey TEXT,
        purchasedOn TEXT,
        status TEXT,
        unitCost INTEGER,
        quantity INTEGER,
        soldQuantity INTEGER,
        adjustedQuantity INTEGER,
        inStockQuantity INTEGER AS (iif(status = 'incoming', 0, quantity)),
        incomingQuantity INTEGER AS (iif(status = 'incoming', quantity, 0)),
        inStockCost INTEGER AS (coalesce(inStockQuantity * unitCost, 0)),
        incomingCost INTEGER AS (coalesce(incomingQuantity * unitCost, 0)),
        uncostedLotCount INTEGER AS (unitCost IS NULL),
        stockRank INTEGER AS (CASE WHEN quantity = 0 THEN 0 WHEN status = 'incoming' THEN 1 ELSE 2 END)
    ) WITHOUT ROWID`,
    "CREATE INDEX lotStockByProduct ON lotStock (productKey, purchasedOn)",
    "CREATE INDEX lotStockByRank ON lotStock (productKey, stockRank, purchasedOn)",
    "CREATE INDEX lotStockNeedingCost ON lotStock (productKey) WHERE unitCost IS NULL",
    `CREATE VIEW currentLotStock AS
    SELECT id, productKey, purchasedOn, status, unitCost, quantity, soldQuantity, adjustedQuantity
    FROM lots`,
    ...Object.entries({
        inventoryItems: row => `id = ${row}.id`,
        lotMovements: row => `id = ${row}.inventoryItemId`,
        productAliases: row =>
            `id IN (SELECT id FROM inventoryItems WHERE titleKey = ${row}.titleKey)`,
    }).flatMap(([source, buildCondition]) =>
        buildRefreshTriggers({
            source,
            target: "lotStock",
            buildStatements: row =>
                buildRefresh(
                    "lotStock",
                    ["currentLotStock"],
                    buildCondition(row),
                ),
        }),
    ),
];

const products = [
    `CREATE TABLE products (
        productKey TEXT PRIMARY KEY,
        lastPurchasedOn TEXT,
        rowCount INTEGER,
        inStockQuantity INTEGER,
        incomingQuantity INTEGER,
        soldQuantity INTEGER,
        adjustedQuantity INTEGER,
        inStockCost INTEGER,
        incomingCost INTEGER,
        uncostedLotCount INTEGER,
        isInStock INTEGER AS (inStockQuantity > 0),
        isIncoming INTEGER AS (incomingQuantity > 0),
        isAvailable INTEGER AS (isInStock OR isIncoming),
        isSoldOut INTEGER AS (soldQuantity > 0 AND NOT isAvailable),
        hasAdjustments INTEGER AS (adjustedQuantity > 0),
        needsCost INTEGER AS (uncostedLotCount > 0)
    ) WITHOUT ROWID`,
    "CREATE INDEX productsByDay ON products (isAvailable, lastPurchasedOn)",
    ...[
        "isInStock",
        "isIncoming",
        "isSoldOut",
        "hasAdjustments",
        "needsCost",
    ].map(
        flag =>
            `CREATE INDEX productsByDay_${flag} ON products (isAvailable, lastPurchasedOn) WHERE ${flag}`,
    ),
    ...buildSumTriggers({
        source: "lotStock",
        target: "products",
        keys: ["productKey"],
        sums: [
            "inStockQuantity",
            "incomingQuantity",
            "soldQuantity",
            "adjustedQuantity",
            "inStockCost",
            "incomingCost",
            "uncostedLotCount",
        ],
        buildStatements: row => [
            `UPDATE products SET lastPurchasedOn = (
                SELECT max(purchasedOn) FROM lotStock WHERE productKey = ${row}.productKey
            ) WHERE productKey = ${row}.productKey`,
        ],
    }),
];

const inventoryTotals = [
    `CREATE TABLE inventoryTotals (
        isInStock INTEGER,
        isIncoming INTEGER,
        isSoldOut INTEGER,
        hasAdjustments INTEGER,
        needsCost INTEGER,
        rowCount INTEGER,
        inStockQuantity INTEGER,
        incomingQuantity INTEGER,
        inStockCost INTEGER,
        uncostedLotCount INTEGER,
        PRIMARY KEY (isInStock, isIncoming, isSoldOut, hasAdjustments, needsCost)
    ) WITHOUT ROWID`,
    ...buildSumTriggers({
        source: "products",
        target: "inventoryTotals",
        keys: [
            "isInStock",
            "isIncoming",
            "isSoldOut",
            "hasAdjustments",
            "needsCost",
        ],
        sums: [
            "inStockQuantity",
            "incomingQuantity",
            "inStockCost",
            "uncostedLotCount",
        ],
    }),
];

export default [
    ...syncedTables,
    ...lotMovements,
    ...lots,
    ...lotStock,
    ...products,
    ...inventoryTotals,
];
