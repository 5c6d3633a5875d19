// The server enforces the same limits; see server/flipcrate/teams/plans.py.
export const PLANS = {
    free: { name: "Free", inboxCount: 1, seatCount: 1 },
    basic: { name: "Basic", inboxCount: 3, seatCount: 1 },
    pro: { name: "Pro", inboxCount: 25, seatCount: 3 },
    business: { name: "Business", inboxCount: Infinity, seatCount: 10 },
};

// In ascending order.
export const PAID_PLANS = ["basic", "pro", "business"];

export const PERIOD_NAMES = { month: "Monthly", year: "Yearly" };

/** Returns "free" once the team's plan has expired, whether or not the phone has synced since. */
export function getCurrentPlan({ plan, planExpiresAt }) {
    const hasExpired = planExpiresAt && Date.parse(planExpiresAt) <= Date.now();
    return hasExpired ? "free" : plan;
}

/** "Pro, yearly" or "Free". */
export function formatPlan(team) {
    const plan = getCurrentPlan(team);
    const { name } = PLANS[plan];
    return plan === "free"
        ? name
        : `${name}, ${PERIOD_NAMES[team.planPeriod].toLowerCase()}`;
}

export function isUpgrade(currentPlan, plan) {
    return PAID_PLANS.indexOf(plan) > PAID_PLANS.indexOf(currentPlan);
}

/** Returns the next larger plan, or `plan` if it is the largest. */
export function getNextPlan(plan) {
    return PAID_PLANS.find(candidate => isUpgrade(plan, candidate)) ?? plan;
}

/** Returns the smallest paid plan with at least `seatCount` seats, or undefined. */
export function findPlanWithSeats(seatCount) {
    return PAID_PLANS.find(plan => PLANS[plan].seatCount >= seatCount);
}

export function findProduct(products, plan, period) {
    return products.find(
        product => product.plan === plan && product.period === period,
    );
}

/** Returns the percentage that paying yearly saves on `plan`, or 0 without both prices. */
export function getYearlySavingsPercent(products, plan) {
    const monthly = findProduct(products, plan, "month");
    const yearly = findProduct(products, plan, "year");
    return monthly && yearly
        ? Math.round(100 * (1 - yearly.price / (12 * monthly.price)))
        : 0;
}
