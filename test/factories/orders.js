export function buildOrder(fields) {
    return {
        id: "order-1",
        inboxId: "inbox-1",
        retailer: "Target",
        orderNumber: "102003418827",
        accountEmail: "jordan@example.com",
        status: "confirmed",
        orderedAt: "2026-11-16T15:00:00Z",
        shippedAt: null,
        deliveredAt: null,
        canceledAt: null,
        total: 130_63,
        currency: "USD",
        tax: 10_65,
        shipping: 0,
        discount: null,
        giftCard: null,
        shipToPlaceId: "place-1",
        shipToText: "418 Alder Row, Columbus, OH 43215",
        isStorePickup: false,
        isPersonal: false,
        hasNewCancellation: false,
        needsReview: false,
        reviewReason: "",
        ...fields,
    };
}

export function buildOrderItem(fields) {
    return {
        id: "order-item-1",
        orderId: "order-1",
        lineIndex: 0,
        title: "Prismatic Evolutions ETB",
        variant: "",
        sku: "",
        quantity: 2,
        canceledQuantity: 0,
        unitPrice: 59_99,
        ...fields,
    };
}

export function buildSourceEmail(fields) {
    return {
        id: "email-1",
        inboxId: "inbox-1",
        receivedAt: "2026-11-16T15:00:00Z",
        sender: "orders@target.example.com",
        recipient: "jordan@example.com",
        subject: "Thanks for your order!",
        parsedKind: "order",
        retailer: "Target",
        orderNumber: "102003418827",
        orderIds: ["order-1"],
        reviewState: "accepted",
        reviewReason: null,
        readError: "",
        refundAmount: null,
        refundItems: [],
        ...fields,
    };
}

/**
 * Returns `{ orders, orderItems }` with the IDs "order-1", "order-2" and so on. Each of
 * `descriptions` holds an order's fields, and in `items` those of its items.
 */
export function buildOrderRows(descriptions) {
    const rows = { orders: [], orderItems: [] };
    descriptions.forEach(({ items = [{}], ...fields }, index) => {
        const order = buildOrder({ id: `order-${index + 1}`, ...fields });
        rows.orders.push(order);
        items.forEach((itemFields, lineIndex) =>
            rows.orderItems.push(
                buildOrderItem({
                    id: `${order.id}-item-${lineIndex + 1}`,
                    orderId: order.id,
                    lineIndex,
                    ...itemFields,
                }),
            ),
        );
    });
    return rows;
}

/** Each of `lines` holds fields of a refunded item; its `unitPrice` is a decimal string. */
export function buildRefundEmail(refundAmount, lines) {
    return buildSourceEmail({
        subject: "Your refund has been issued",
        parsedKind: "refund",
        reviewReason: "refund",
        refundAmount,
        refundItems: lines.map(fields => ({
            quantity: 1,
            unitPrice: null,
            orderItemId: null,
            ...fields,
        })),
    });
}
