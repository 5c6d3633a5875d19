import ReviewBadge from "./ReviewBadge";
import ReviewScreen from "./ReviewScreen";

export const reviewRoutes = [
    { name: "Review", component: ReviewScreen, MenuBadge: ReviewBadge },
];
