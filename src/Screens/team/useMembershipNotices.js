import { useEffect } from "react";
import { showToast } from "../../Components/toasts";
import { selectMembership, useSessionStore } from "../../stores/sessionStore";

function announceChange({ user }, previousSession) {
    const previous = selectMembership(previousSession);
    if (!previous || user?.id !== previousSession.user.id) {
        return;
    }
    const { id: teamId, name } = previous.team;
    const current = selectMembership({ user, teamId });
    if (!current) {
        showToast(`You’re no longer on ${name}`, { type: "error" });
    } else if (current.role !== previous.role) {
        showToast(`You’re now a ${current.role} on ${name}`);
    }
}

/** Explains why the screens changed when the open team's membership ends or gets another role. */
export function useMembershipNotices() {
    useEffect(() => useSessionStore.subscribe(announceChange), []);
}
