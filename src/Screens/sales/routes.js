import FeeRuleFormScreen from "./FeeRuleFormScreen";
import FeeRulesScreen from "./FeeRulesScreen";
import LogSaleScreen from "./LogSaleScreen";
import RefundFormScreen from "./RefundFormScreen";
import SaleDetailScreen from "./SaleDetailScreen";
import SaleProductScreen from "./SaleProductScreen";
import SalesScreen from "./SalesScreen";
import SaleSuccessCardScreen from "./SaleSuccessCardScreen";

export const saleRoutes = [
    { name: "Sales", component: SalesScreen },
    { name: "LogSale", component: LogSaleScreen },
    { name: "SaleProduct", component: SaleProductScreen },
    { name: "SaleDetail", component: SaleDetailScreen },
    { name: "SaleSuccessCard", component: SaleSuccessCardScreen },
    { name: "RefundForm", component: RefundFormScreen },
    { name: "FeeRules", component: FeeRulesScreen },
    { name: "FeeRuleForm", component: FeeRuleFormScreen },
];
