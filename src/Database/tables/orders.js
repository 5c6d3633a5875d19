import { buildSearchText, getComparisonKey } from "../../Domain/orderSearch";
import { getTitleKey } from "../../Domain/products";
import { amount, boolean, json, scalar } from "../columnTypes";
import { refreshStaleOrders } from "../staleOrders";

const deriveRetailerKey = row => getComparisonKey(row.retailer);

export const ordersTable = {
    name: "orders",
    noun: "order",
    columns: {
        inboxId: scalar,
        retailer: scalar,
        orderNumber: scalar,
        accountEmail: scalar,
        status: scalar,
        orderedAt: scalar,
        shippedAt: scalar,
        deliveredAt: scalar,
        canceledAt: scalar,
        total: amount,
        currency: scalar,
        tax: amount,
        shipping: amount,
        discount: amount,
        giftCard: amount,
        shipToPlaceId: scalar,
        shipToText: scalar,
        isStorePickup: boolean,
        isPersonal: boolean,
        hasNewCancellation: boolean,
        needsReview: boolean,
        reviewReason: scalar,
    },
    derivedColumns: {
        retailerKey: deriveRetailerKey,
        orderNumberKey: order => getComparisonKey(order.orderNumber),
        searchText: order =>
            buildSearchText(
                ...new Set([
                    order.orderNumber,
                    getComparisonKey(order.orderNumber),
                ]),
                order.retailer,
                order.shipToText,
            ),
    },
    beforeCommit: refreshStaleOrders,
};

export const orderItemsTable = {
    name: "orderItems",
    noun: "order item",
    columns: {
        orderId: scalar,
        lineIndex: scalar,
        title: scalar,
        variant: scalar,
        sku: scalar,
        quantity: scalar,
        canceledQuantity: scalar,
        unitPrice: amount,
    },
    derivedColumns: {
        titleKey: getTitleKey,
        searchText: item => buildSearchText(item.title, item.variant, item.sku),
    },
    beforeCommit: refreshStaleOrders,
};

export const sourceEmailsTable = {
    name: "sourceEmails",
    noun: "email",
    columns: {
        inboxId: scalar,
        receivedAt: scalar,
        sender: scalar,
        recipient: scalar,
        subject: scalar,
        parsedKind: scalar,
        retailer: scalar,
        orderNumber: scalar,
        orderIds: json,
        reviewState: scalar,
        reviewReason: scalar,
        readError: scalar,
        refundAmount: amount,
        refundItems: json,
    },
    derivedColumns: {
        needsReview: ({ reviewReason, reviewState }) =>
            reviewReason === "held"
                ? reviewState === "held"
                : Boolean(reviewReason) && reviewState === "accepted",
    },
};

export const retailerRulesTable = {
    name: "retailerRules",
    noun: "retailer rule",
    columns: { retailer: scalar },
    derivedColumns: { retailerKey: deriveRetailerKey },
};
