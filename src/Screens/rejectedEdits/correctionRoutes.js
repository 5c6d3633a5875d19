// Entities whose rejected edits need their own form. It receives the route param `rejectedMutation`.
const CORRECTION_ROUTES = {};

export function getCorrectionRoute(entity) {
    return CORRECTION_ROUTES[entity] ?? "RejectedEditForm";
}
