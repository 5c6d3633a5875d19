// Entities whose rejected edits need their own form. It receives the route param `rejectedMutation`.
const CORRECTION_ROUTES = { refunds: "RefundForm", sales: "LogSale" };

export function getCorrectionRoute(entity) {
    return CORRECTION_ROUTES[entity] ?? "RejectedEditForm";
}
