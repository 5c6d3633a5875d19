// Random edits of orders, emails, packages and places, made with the app's write functions.
import { markAlertRead } from "../../src/Database/alerts";
import {
    clearNewCancellations,
    createOrder,
    deleteOrder,
    revertOrderStatus,
    updateOrder,
    updateOrderItem,
} from "../../src/Database/orderEdits";
import {
    addOrderPackage,
    createPackage,
    deletePackage,
    togglePackageOrder,
    undoPackageDeliveries,
    updatePackage,
} from "../../src/Database/packageEdits";
import {
    createPlace,
    deletePlace,
    updatePlace,
} from "../../src/Database/places";
import { setReminder } from "../../src/Database/reminders";
import { setRetailerPersonal } from "../../src/Database/retailerRules";
import { acceptEmail, dismissEmail } from "../../src/Database/review";
import {
    deleteRandomRow,
    editRandomRow,
    updateRandomRow,
} from "./editRandomRow";
import {
    ADDRESSES,
    DAYS,
    ORDER_NUMBERS,
    RETAILER,
    TITLES,
    TRACKING_NUMBERS,
} from "./values";

const NO_ITEM_CHANGES = { createdItems: [], updatedItems: [], deletedIds: [] };

function buildItem(random) {
    return {
        title: random.pickItem(TITLES),
        variant: "",
        quantity: random.pickInteger(1, 4),
        canceledQuantity: 0,
        unitPrice: random.pickItem([2899, 5999, null]),
    };
}

function buildPlace(random) {
    const addressText = random.pickItem(ADDRESSES);
    return {
        label: random.pickItem(["Home", "Storage unit"]),
        addressText,
        postalCode: addressText.slice(-5),
    };
}

export function saveOrder(transaction, { itemChanges, ...fields }) {
    return updateOrder(transaction, {
        ...fields,
        itemChanges: { ...NO_ITEM_CHANGES, ...itemChanges },
    });
}

export function createRandomOrder(
    transaction,
    random,
    orderNumber = random.pickItem(ORDER_NUMBERS),
) {
    return createOrder(transaction, {
        retailer: RETAILER,
        orderNumber,
        status: random.pickItem(["confirmed", "delivered"]),
        orderedAt: `${random.pickItem(DAYS)}T15:00:00Z`,
        currency: "USD",
        total: null,
        tax: 425,
        items: [buildItem(random), buildItem(random)],
    });
}

const updateRandomOrder = updateRandomRow("orders", saveOrder, random => [
    { status: "canceled" },
    { status: "delivered" },
    { isPersonal: random.pickBoolean() },
    { needsReview: false },
    { total: random.pickInteger(1000, 30_000) },
    { currency: random.pickItem(["USD", "EUR"]) },
    { orderNumber: random.pickItem(ORDER_NUMBERS) },
    { orderedAt: `${random.pickItem(DAYS)}T15:00:00Z` },
    { shipToText: random.pickItem(ADDRESSES) },
    { itemChanges: { createdItems: [buildItem(random)] } },
]);

const orderEdits = [
    createRandomOrder,
    // Listed three times, since it has many variants.
    updateRandomOrder,
    updateRandomOrder,
    updateRandomOrder,
    editRandomRow("orders WHERE status = 'canceled'", revertOrderStatus),
    clearNewCancellations,
    deleteRandomRow("orders", deleteOrder),
    updateRandomRow("orderItems", updateOrderItem, (random, item) => [
        { canceledQuantity: random.pickInteger(0, item.quantity) },
        buildItem(random),
    ]),
    editRandomRow("orderItems", (transaction, { id, orderId }) =>
        saveOrder(transaction, {
            id: orderId,
            itemChanges: { deletedIds: [id] },
        }),
    ),
    (transaction, random) =>
        setRetailerPersonal(transaction, {
            retailer: RETAILER,
            isPersonal: random.pickBoolean(0.2),
        }),
    editRandomRow(
        "sourceEmails WHERE needsReview",
        (transaction, { id }, random) =>
            random.pickItem([acceptEmail, dismissEmail])(transaction, id),
    ),
    editRandomRow("alerts", (transaction, { id }) =>
        markAlertRead(transaction, id),
    ),
];

const packageEdits = [
    (transaction, random) =>
        createPackage(transaction, {
            trackingNumber: random.pickItem(TRACKING_NUMBERS),
        }),
    editRandomRow("orders", (transaction, { id }, random) =>
        addOrderPackage(transaction, {
            orderId: id,
            trackingNumber: random.pickItem(TRACKING_NUMBERS),
        }),
    ),
    updateRandomRow("packages", updatePackage, random => [
        { status: "delivered" },
        { eta: random.pickItem(DAYS) },
        { trackingNumber: random.pickItem(TRACKING_NUMBERS) },
    ]),
    editRandomRow(
        "packages WHERE status = 'delivered'",
        (transaction, { id }) => undoPackageDeliveries(transaction, [id]),
    ),
    editRandomRow(
        "(SELECT packages.id AS packageId, orders.id AS orderId FROM packages, orders)",
        togglePackageOrder,
    ),
    editRandomRow("packages", (transaction, { id }) =>
        setReminder(transaction, { packageId: id, remindAt: null }),
    ),
    deleteRandomRow("packages", deletePackage),
];

const placeEdits = [
    (transaction, random) => createPlace(transaction, buildPlace(random)),
    updateRandomRow("places", updatePlace, random => [buildPlace(random)]),
    deleteRandomRow("places", deletePlace),
];

export const purchaseEdits = [...orderEdits, ...packageEdits, ...placeEdits];
