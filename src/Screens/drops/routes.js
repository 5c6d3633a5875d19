import DropCardScreen from "./DropCardScreen";
import DropsScreen from "./DropsScreen";

export const dropRoutes = [
    { name: "Drops", component: DropsScreen },
    { name: "DropCard", component: DropCardScreen },
];
