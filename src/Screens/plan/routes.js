import PlanScreen from "./PlanScreen";

export const planRoutes = [{ name: "Plan", component: PlanScreen }];
