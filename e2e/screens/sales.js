import { fillSale } from "../support/sales";

const LOT_QUERY = `SELECT id AS inventoryItemId FROM lots
    WHERE title = 'Prismatic Evolutions ETB' AND status = 'in_stock' AND quantity > 1`;
const SALE_QUERY =
    "SELECT id AS saleId FROM sales WHERE shipState = 'to_pack' ORDER BY quantity DESC";

const product = { route: "ProductDetail", paramsQuery: LOT_QUERY };

export const salesScreens = [
    {
        name: "inventory",
        route: "Inventory",
        hasQuery: true,
        hasEmptyState: true,
    },
    {
        name: "inventory-search",
        route: "Inventory",
        prepare: phone => phone.fillField("Search inventory", "jordan"),
    },
    { name: "product-detail", ...product, hasQuery: true },
    {
        name: "lot-actions",
        ...product,
        prepare: phone =>
            phone
                .getButton(/^Target.*In stock/)
                .first()
                .click(),
    },
    {
        name: "product-merge",
        finalRoute: "MergeProduct",
        ...product,
        async prepare(phone) {
            await phone.pressButton("More actions");
            await phone.pressButton(/^Merge with another item/);
            await phone.pressButton(/^Destined Rivals ETB/);
        },
    },
    {
        name: "attach-barcode",
        route: "AttachBarcode",
        params: { barcode: "012345678929" },
        hasEmptyState: true,
    },
    { name: "lot-form", route: "LotForm", paramsQuery: LOT_QUERY },
    {
        name: "adjustment-form",
        route: "AdjustmentForm",
        paramsQuery: LOT_QUERY,
    },
    {
        name: "sales-board",
        route: "Sales",
        hasQuery: true,
        hasEmptyState: true,
    },
    { name: "sale-product", route: "SaleProduct" },
    { name: "log-sale-blank", route: "LogSale" },
    {
        name: "log-sale-filled",
        route: "LogSale",
        paramsQuery: LOT_QUERY,
        prepare: phone => phone.fillField("Sale price, total", "139.99"),
    },
    {
        name: "log-sale-invalid",
        route: "LogSale",
        paramsQuery: LOT_QUERY,
        prepare: phone => fillSale(phone, { quantity: "3", price: "420" }),
    },
    { name: "sale-edit", route: "LogSale", paramsQuery: SALE_QUERY },
    {
        name: "sale-detail",
        route: "SaleDetail",
        paramsQuery: SALE_QUERY,
        hasQuery: true,
    },
    {
        name: "sale-refunded",
        route: "SaleDetail",
        paramsQuery: "SELECT saleId FROM refunds",
    },
    {
        name: "sale-success-card",
        route: "SaleSuccessCard",
        paramsQuery: SALE_QUERY,
    },
    { name: "refund-form", route: "RefundForm", paramsQuery: SALE_QUERY },
    { name: "fee-rules", route: "FeeRules" },
    {
        name: "fee-rule-form",
        finalRoute: "FeeRuleForm",
        route: "FeeRules",
        prepare: phone => phone.pressButton(/^eBay/),
    },
];
