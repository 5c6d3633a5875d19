import TaxesScreen from "./TaxesScreen";

export const taxRoutes = [{ name: "Taxes", component: TaxesScreen }];
