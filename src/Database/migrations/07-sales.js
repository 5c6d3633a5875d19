// Triggers add sales and restocks to lotMovements, and derive ledgerEntries → ledgerDays and ledgerProducts.
import {
    buildRefresh,
    buildRefreshTriggers,
    buildSumTriggers,
} from "./triggers";

const syncedTables = [
    `CREATE TABLE sales (
        id TEXT PRIMARY KEY,
        inventoryItemId TEXT,
        allocations TEXT,
        title TEXT,
        variant TEXT,
        barcode TEXT,
        quantity INTEGER,
        price INTEGER,
        platform TEXT,
        fees INTEGER,
        shippingCost INTEGER,
        soldAt TEXT,
        shipState TEXT,
        shippedAt TEXT,
        buyerName TEXT,
        buyerStreet TEXT,
        buyerCity TEXT,
        buyerState TEXT,
        buyerPostalCode TEXT,
        createdAt TEXT,
        barcodeKey TEXT
    )`,
    "CREATE INDEX salesByShipState ON sales (shipState, soldAt, createdAt, id)",
    `CREATE TABLE refunds (
        id TEXT PRIMARY KEY,
        saleId TEXT,
        amount INTEGER,
        returnedFees INTEGER,
        refundedOn TEXT,
        restocks TEXT,
        createdAt TEXT
    )`,
    "CREATE INDEX refundsBySale ON refunds (saleId)",
    `CREATE TABLE feeRules (
        id TEXT PRIMARY KEY,
        platform TEXT,
        basisPoints INTEGER,
        fixedAmount INTEGER
    )`,
];

// A refund counts only while its sale exists, so deleting a sale offline also undoes its refunds.
const movementViews = [
    `CREATE VIEW saleMovements AS
    SELECT sales.id AS entryId, value ->> 'inventoryItemId', 'sale', soldAt, value ->> 'quantity'
    FROM sales, json_each(allocations)`,
    `CREATE VIEW refundMovements AS
    SELECT refunds.id AS entryId, value ->> 'inventoryItemId', 'refund', refundedOn, -(value ->> 'quantity')
    FROM refunds JOIN sales ON sales.id = saleId, json_each(restocks)`,
];

/** The cost of the units in the JSON `column`, or null if one of their lots has none. */
const buildCost = column => `(
    SELECT iif(count(unitCost) = count(*), coalesce(sum((value ->> 'quantity') * unitCost), 0), NULL)
    FROM json_each(${column})
    LEFT JOIN inventoryItems ON inventoryItems.id = value ->> 'inventoryItemId'
)`;

const PRODUCT_KEY =
    "coalesce((SELECT productKey FROM lots WHERE lots.id = inventoryItemId), '')";

// Domain/profit.js describes the amounts, and turns them into profit.
const ledgerEntries = [
    `CREATE TABLE ledgerEntries (
        id TEXT PRIMARY KEY,
        kind TEXT,
        day TEXT,
        createdAt TEXT,
        saleId TEXT,
        inventoryItemId TEXT,
        productKey TEXT,
        quantity INTEGER,
        revenue INTEGER,
        fees INTEGER,
        shippingCost INTEGER,
        cost INTEGER,
        year TEXT AS (substr(day, 1, 4)),
        needsCost INTEGER AS (cost IS NULL)
    )`,
    "CREATE INDEX ledgerEntriesByDay ON ledgerEntries (day, createdAt, id)",
    "CREATE INDEX ledgerEntriesByProduct ON ledgerEntries (productKey, day, createdAt, id)",
    "CREATE INDEX ledgerEntriesNeedingCost ON ledgerEntries (kind, day, createdAt, id) WHERE needsCost",
    `CREATE VIEW saleEntries AS
    SELECT id, 'sale', soldAt, createdAt, id AS saleId, inventoryItemId, ${PRODUCT_KEY},
        quantity, price, fees, shippingCost, ${buildCost("allocations")}
    FROM sales WHERE price IS NOT NULL`,
    // A sale that needs a cost is left out of profit, and so are its refunds.
    `CREATE VIEW refundEntries AS
    SELECT refunds.id, 'refund', refundedOn, refunds.createdAt, saleId, inventoryItemId, ${PRODUCT_KEY},
        -(SELECT coalesce(sum(value ->> 'quantity'), 0) FROM json_each(restocks)),
        -amount, -returnedFees, 0,
        iif(${buildCost("allocations")} IS NULL, NULL, -${buildCost("restocks")})
    FROM refunds JOIN sales ON sales.id = saleId`,
    `CREATE VIEW adjustmentEntries AS
    SELECT id, kind, adjustedOn, '', NULL, inventoryItemId, ${PRODUCT_KEY},
        quantity, recoveredAmount, 0, 0,
        quantity * (SELECT unitCost FROM inventoryItems WHERE inventoryItems.id = inventoryItemId)
    FROM inventoryAdjustments`,
];

/** Refreshes the entries that moved units of the lots `selectLotIds(row)`, and their refunds. */
function buildLotTriggers(source, selectLotIds) {
    const selectEntryIds = row =>
        `SELECT entryId FROM lotMovements WHERE inventoryItemId IN (${selectLotIds(row)})`;
    return buildRefreshTriggers({
        source,
        target: "ledgerEntries",
        buildCondition: row => `EXISTS (${selectEntryIds(row)})`,
        buildStatements: row => [
            ...buildRefresh(
                "ledgerEntries",
                ["saleEntries", "refundEntries", "adjustmentEntries"],
                `id IN (${selectEntryIds(row)})`,
            ),
            ...buildRefresh(
                "ledgerEntries",
                ["refundEntries"],
                `id IN (SELECT id FROM refunds WHERE saleId IN (${selectEntryIds(row)}))`,
            ),
        ],
    });
}

/** Refreshes the movements and entries of the sales or refunds `ids`. */
function buildEntryRefresh(kind, ids) {
    return [
        ...buildRefresh(
            "lotMovements",
            [`${kind}Movements`],
            `entryId IN (${ids})`,
        ),
        ...buildRefresh("ledgerEntries", [`${kind}Entries`], `id IN (${ids})`),
    ];
}

const selectRefundIds = sale =>
    `SELECT id FROM refunds WHERE saleId = ${sale}.id`;

const ledgerTriggers = [
    ...buildRefreshTriggers({
        source: "sales",
        target: "saleEntries",
        buildStatements: row => buildEntryRefresh("sale", `${row}.id`),
    }),
    ...buildRefreshTriggers({
        source: "sales",
        target: "refundEntries",
        buildCondition: row => `EXISTS (${selectRefundIds(row)})`,
        buildStatements: row =>
            buildEntryRefresh("refund", selectRefundIds(row)),
    }),
    ...buildRefreshTriggers({
        source: "refunds",
        target: "refundEntries",
        buildStatements: row => buildEntryRefresh("refund", `${row}.id`),
    }),
    ...buildRefreshTriggers({
        source: "inventoryAdjustments",
        target: "adjustmentEntries",
        buildStatements: row =>
            buildRefresh(
                "ledgerEntries",
                ["adjustmentEntries"],
                `id = ${row}.id`,
            ),
    }),
    ...buildLotTriggers("inventoryItems", row => `${row}.id`),
    ...buildLotTriggers(
        "productAliases",
        row => `SELECT id FROM inventoryItems WHERE titleKey = ${row}.titleKey`,
    ),
];

/** Entries that need a cost form groups of their own, whose `cost` is null. */
function buildLedgerSums(target, groupColumns) {
    const keys = [...groupColumns, "kind", "needsCost"];
    const sums = ["quantity", "revenue", "fees", "shippingCost", "cost"];
    return [
        `CREATE TABLE ${target} (
            ${groupColumns.map(column => `${column} TEXT`)},
            kind TEXT,
            needsCost INTEGER,
            rowCount INTEGER,
            ${sums.map(column => `${column} INTEGER`)},
            PRIMARY KEY (${keys})
        ) WITHOUT ROWID`,
        ...buildSumTriggers({ source: "ledgerEntries", target, keys, sums }),
    ];
}

export default [
    ...syncedTables,
    ...movementViews,
    ...ledgerEntries,
    ...ledgerTriggers,
    ...buildLedgerSums("ledgerDays", ["day"]),
    ...buildLedgerSums("ledgerProducts", ["year", "productKey"]),
];
