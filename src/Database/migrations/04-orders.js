import { buildOrderLinkTable } from "./orderLinks";
import { buildRefreshTriggers } from "./triggers";

const REMOVE_DOCUMENT = `INSERT INTO orderSearch (orderSearch, rowid, searchDocument)
    SELECT 'delete', old.rowNumber, old.searchDocument WHERE old.searchDocument IS NOT NULL;`;

export default [
    // `rowNumber` is the integer key that FTS5 needs; an implicit rowid can change in a VACUUM.
    // `searchDocument` joins the `searchText` of the order and of its items.
    `CREATE TABLE orders (
        rowNumber INTEGER PRIMARY KEY,
        id TEXT UNIQUE,
        status TEXT,
        orderedAt TEXT,
        searchDocument TEXT,
        inboxId TEXT,
        retailer TEXT,
        retailerKey TEXT,
        orderNumber TEXT,
        orderNumberKey TEXT,
        accountEmail TEXT,
        shippedAt TEXT,
        deliveredAt TEXT,
        canceledAt TEXT,
        total INTEGER,
        currency TEXT,
        tax INTEGER,
        shipping INTEGER,
        discount INTEGER,
        giftCard INTEGER,
        shipToPlaceId TEXT,
        shipToText TEXT,
        isStorePickup INTEGER,
        isPersonal INTEGER,
        hasNewCancellation INTEGER,
        needsReview INTEGER,
        reviewReason TEXT,
        searchText TEXT
    )`,
    // These two cover the pages and the counts of a search that FTS5 cannot narrow.
    "CREATE INDEX ordersByDate ON orders (orderedAt, id, status, searchDocument)",
    "CREATE INDEX orderDocumentsByStatus ON orders (status, searchDocument)",
    "CREATE INDEX ordersByStatus ON orders (status, orderedAt, id)",
    "CREATE INDEX ordersByInbox ON orders (inboxId)",
    "CREATE INDEX ordersByNumber ON orders (orderNumberKey)",
    "CREATE INDEX ordersByTotal ON orders (total)",
    "CREATE INDEX ordersToReview ON orders (orderedAt, id) WHERE needsReview",
    "CREATE INDEX ordersNewlyCanceled ON orders (canceledAt) WHERE hasNewCancellation",
    "CREATE INDEX ordersNewlyCanceledByDate ON orders (orderedAt, id) WHERE hasNewCancellation",

    `CREATE TABLE orderItems (
        id TEXT PRIMARY KEY,
        orderId TEXT,
        lineIndex INTEGER,
        title TEXT,
        variant TEXT,
        sku TEXT,
        quantity INTEGER,
        canceledQuantity INTEGER,
        unitPrice INTEGER,
        titleKey TEXT,
        searchText TEXT
    )`,
    // Items that two phones added to one order can have the same `lineIndex`.
    "CREATE INDEX orderItemsByOrder ON orderItems (orderId, lineIndex, id)",
    "CREATE INDEX orderItemsByTitle ON orderItems (titleKey)",
    "CREATE INDEX orderItemsByPrice ON orderItems (unitPrice, orderId)",

    // The orders that the open transaction has changed. refreshStaleOrders empties it.
    "CREATE TABLE staleOrders (id TEXT PRIMARY KEY) WITHOUT ROWID",
    ...Object.entries({ orders: "id", orderItems: "orderId" }).flatMap(
        ([source, orderIdColumn]) =>
            buildRefreshTriggers({
                source,
                target: "staleOrders",
                buildStatements: row => [
                    `INSERT INTO staleOrders VALUES (${row}.${orderIdColumn}) ON CONFLICT DO NOTHING`,
                ],
            }),
    ),

    `CREATE VIRTUAL TABLE orderSearch USING fts5 (
        searchDocument,
        content = orders,
        content_rowid = rowNumber,
        tokenize = 'trigram remove_diacritics 1'
    )`,
    `CREATE TRIGGER orderDocumentUpdated AFTER UPDATE OF searchDocument ON orders
        WHEN old.searchDocument IS NOT new.searchDocument
        BEGIN
            ${REMOVE_DOCUMENT}
            INSERT INTO orderSearch (rowid, searchDocument)
            VALUES (new.rowNumber, new.searchDocument);
        END`,
    `CREATE TRIGGER orderDocumentDeleted AFTER DELETE ON orders
        BEGIN ${REMOVE_DOCUMENT} END`,

    `CREATE TABLE sourceEmails (
        id TEXT PRIMARY KEY,
        inboxId TEXT,
        receivedAt TEXT,
        sender TEXT,
        recipient TEXT,
        subject TEXT,
        parsedKind TEXT,
        retailer TEXT,
        orderNumber TEXT,
        orderIds TEXT,
        reviewState TEXT,
        reviewReason TEXT,
        readError TEXT,
        refundAmount INTEGER,
        refundItems TEXT,
        needsReview INTEGER
    )`,
    "CREATE INDEX sourceEmailsToReview ON sourceEmails (reviewReason, receivedAt, id) WHERE needsReview",
    ...buildOrderLinkTable({
        table: "orderEmails",
        source: "sourceEmails",
        idColumn: "sourceEmailId",
    }),

    "CREATE TABLE retailerRules (id TEXT PRIMARY KEY, retailer TEXT, retailerKey TEXT)",
];
