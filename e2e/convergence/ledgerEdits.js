// Random edits of lots, sales, refunds and expenses, made with the app's write functions.
import {
    createAdjustment,
    deleteAdjustment,
} from "../../src/Database/adjustments";
import {
    createExpense,
    deleteExpense,
    updateExpense,
} from "../../src/Database/expenses";
import { saveFeeRule } from "../../src/Database/feeRules";
import {
    addOrderItemLot,
    createLot,
    deleteLot,
    listAvailablePortions,
    updateLot,
} from "../../src/Database/lots";
import { mergeProducts, separateTitle } from "../../src/Database/productMerges";
import {
    createRefund,
    deleteRefund,
    updateRefund,
} from "../../src/Database/refunds";
import {
    createSale,
    deleteSale,
    setShipState,
    updateSale,
} from "../../src/Database/sales";
import {
    countUnits,
    serializePortions,
    takeUnits,
} from "../../src/Domain/allocations";
import {
    deleteRandomRow,
    editRandomRow,
    updateRandomRow,
} from "./editRandomRow";
import { DAYS, TITLES } from "./values";

function createRandomLot(transaction, random) {
    return createLot(transaction, {
        title: random.pickItem(TITLES),
        variant: "",
        purchasedQuantity: random.pickInteger(1, 5),
        purchasedOn: random.pickItem(DAYS),
        unitCost: random.pickItem([3150, 6420, null]),
        status: "in_stock",
    });
}

async function sellProduct(transaction, { productKey }, random) {
    const portions = takeUnits(
        await listAvailablePortions(transaction, productKey),
        random.pickInteger(1, 4),
    );
    await createSale(transaction, {
        inventoryItemId: portions[0].inventoryItemId,
        allocations: serializePortions(portions),
        quantity: countUnits(portions),
        price: random.pickInteger(5000, 20_000),
        platform: "eBay",
        fees: 950,
        shippingCost: 800,
        soldAt: random.pickItem(DAYS),
        shipState: "to_pack",
    });
}

export function createRandomExpense(transaction, random) {
    return createExpense(transaction, {
        category: "Supplies",
        amount: random.pickInteger(100, 9000),
        date: random.pickItem(DAYS),
        note: "",
    });
}

const lotEdits = [
    createRandomLot,
    editRandomRow("orderItems", (transaction, item, random) =>
        addOrderItemLot(transaction, {
            item,
            purchasedOn: random.pickItem(DAYS),
            status: "incoming",
        }),
    ),
    updateRandomRow("lots", updateLot, random => [
        { title: random.pickItem(TITLES) },
        { purchasedQuantity: random.pickInteger(1, 5) },
        { unitCost: random.pickItem([2500, null]) },
        { barcode: "036000291452" },
    ]),
    deleteRandomRow("lots", deleteLot),
    editRandomRow("lots WHERE quantity > 0", (transaction, { id }, random) =>
        createAdjustment(transaction, {
            inventoryItemId: id,
            kind: random.pickItem(["return", "write_off"]),
            quantity: 1,
            adjustedOn: random.pickItem(DAYS),
            recoveredAmount: 1500,
        }),
    ),
    deleteRandomRow("inventoryAdjustments", deleteAdjustment),
    editRandomRow(
        `(SELECT source.productKey AS sourceKey, target.productKey AS targetKey
        FROM products AS source, products AS target) WHERE sourceKey != targetKey`,
        mergeProducts,
    ),
    editRandomRow("productAliases", separateTitle),
];

export const sellRandomProduct = editRandomRow(
    "products WHERE isAvailable",
    sellProduct,
);

const saleEdits = [
    // Listed twice, so that sales outnumber their deletions.
    sellRandomProduct,
    sellRandomProduct,
    updateRandomRow("sales", updateSale, (random, { inventoryItemId }) => [
        { price: random.pickInteger(1000, 20_000) },
        { soldAt: random.pickItem(DAYS) },
        { quantity: 1, allocations: [{ inventoryItemId, quantity: 1 }] },
    ]),
    updateRandomRow("sales", setShipState, () => [
        { shipState: "packed" },
        { shipState: "shipped" },
    ]),
    deleteRandomRow("sales", deleteSale),
    editRandomRow("sales", (transaction, { id, inventoryItemId }, random) =>
        createRefund(transaction, {
            saleId: id,
            amount: random.pickInteger(100, 5000),
            returnedFees: 100,
            refundedOn: DAYS.at(-1),
            restocks: random.pickItem([[], [{ inventoryItemId, quantity: 1 }]]),
        }),
    ),
    updateRandomRow("refunds", updateRefund, random => [
        { amount: random.pickInteger(100, 5000) },
        { restocks: [] },
    ]),
    deleteRandomRow("refunds", deleteRefund),
    (transaction, random) =>
        saveFeeRule(transaction, {
            platform: "eBay",
            basisPoints: random.pickInteger(900, 1500),
            fixedAmount: 40,
        }),
];

const expenseEdits = [
    createRandomExpense,
    updateRandomRow("expenses", updateExpense, random => [
        { date: random.pickItem(DAYS) },
        { note: random.pickItem(TITLES) },
    ]),
    deleteRandomRow("expenses WHERE category = 'Supplies'", deleteExpense),
];

export const ledgerEdits = [...lotEdits, ...saleEdits, ...expenseEdits];
