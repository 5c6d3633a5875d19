export const PLAN_NAMES = {
    free: "Free",
    basic: "Basic",
    pro: "Pro",
    business: "Business",
};
