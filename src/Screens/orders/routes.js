import CancellationsBadge from "./CancellationsBadge";
import OrderDetailScreen from "./OrderDetailScreen";
import OrderFormScreen from "./OrderFormScreen";
import OrderListScreen from "./OrderListScreen";
import OrdersScreen from "./OrdersScreen";

export const orderRoutes = [
    { name: "Orders", component: OrdersScreen, MenuBadge: CancellationsBadge },
    { name: "OrderList", component: OrderListScreen },
    { name: "OrderDetail", component: OrderDetailScreen },
    { name: "OrderForm", component: OrderFormScreen },
];
