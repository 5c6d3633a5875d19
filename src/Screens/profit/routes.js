import ItemProfitsScreen from "./ItemProfitsScreen";
import ProfitScreen from "./ProfitScreen";

export const profitRoutes = [
    { name: "Profit", component: ProfitScreen },
    { name: "ItemProfits", component: ItemProfitsScreen },
];
