"""The fields that the app sends to create lots, adjustments, sales and refunds."""

from tests.client import push_mutation


def build_portion(lot, quantity=1):
    return {"inventoryItemId": str(lot.id), "quantity": quantity}


def build_lot_fields(**fields):
    return {
        "title": "Kobe 6 Protro",
        "purchasedQuantity": 2,
        "purchasedOn": "2026-11-16",
        "unitCost": "10.00",
        **fields,
    }


def build_adjustment_fields(lot, quantity=1):
    return {
        **build_portion(lot, quantity),
        "kind": "write_off",
        "adjustedOn": "2026-11-18",
        "recoveredAmount": "0.00",
    }


def build_sale_fields(lot, quantity=1, **fields):
    return {
        **build_portion(lot, quantity),
        "allocations": [build_portion(lot, quantity)],
        "price": "30.00",
        "platform": "eBay",
        "fees": "4.00",
        "shippingCost": "5.00",
        "soldAt": "2026-11-19",
        **fields,
    }


def build_refund_fields(sale, **fields):
    return {
        "saleId": str(sale.id),
        "amount": "30.00",
        "returnedFees": "4.00",
        "refundedOn": "2026-12-03",
        "restocks": [build_portion(sale.inventory_item)],
        **fields,
    }


def push_sale(member, lot, quantity=1, **fields):
    return push_mutation(member, "sales", "create", **build_sale_fields(lot, quantity, **fields))


def push_refund(member, sale, **fields):
    return push_mutation(member, "refunds", "create", **build_refund_fields(sale, **fields))
