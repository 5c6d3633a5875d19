import { create } from "zustand";

const SIGNED_OUT = {
    user: null,
    tokens: null,
    teamId: null,
    isOnboarding: false,
    postponedInvitationIds: [],
};

export function selectMembership({ user, teamId }) {
    return user?.memberships.find(({ team }) => team.id === teamId) ?? null;
}

export function findOwnedTeam(user) {
    return user.memberships.find(({ role }) => role === "owner")?.team;
}

/** Keeps `teamId` if `user` is still on that team; otherwise chooses their first team. */
function chooseTeamId(user, teamId) {
    return (
        (selectMembership({ user, teamId }) ?? user.memberships[0])?.team.id ??
        null
    );
}

export const useSessionStore = create((set, get) => ({
    ...SIGNED_OUT,

    /** @param {import("../Api/schema").Session} session */
    startSession: ({ user, tokens, isNewUser }) =>
        set({
            user,
            tokens,
            teamId: chooseTeamId(user, get().teamId),
            isOnboarding: isNewUser,
        }),

    /** Forgets the user, which deletes their databases from this phone. */
    endSession: () => set(SIGNED_OUT),

    /** Null returns to Sign-in but keeps `user`, and so their queued edits. */
    setTokens: tokens => set({ tokens }),

    updateUser(user) {
        if (
            user.id === get().user?.id &&
            JSON.stringify(user) !== JSON.stringify(get().user)
        ) {
            set({ user, teamId: chooseTeamId(user, get().teamId) });
        }
    },

    updateMembership(membership) {
        const { user, updateUser } = get();
        const memberships = user.memberships.map(existing =>
            existing.id === membership.id ? membership : existing,
        );
        updateUser({ ...user, memberships });
    },

    removeMembership(teamId) {
        const { user, updateUser } = get();
        const memberships = user.memberships.filter(
            ({ team }) => team.id !== teamId,
        );
        updateUser({ ...user, memberships });
    },

    /** Lasts until the server sends the membership again. */
    markOverSeatLimit(teamId) {
        const { user, updateMembership } = get();
        const membership = selectMembership({ user, teamId });
        if (membership) {
            updateMembership({ ...membership, isOverSeatLimit: true });
        }
    },

    switchTeam: (teamId, { isOnboarding = false } = {}) =>
        set({ teamId, isOnboarding }),

    removeInvitation(invitationId) {
        const { user, updateUser } = get();
        const invitations = user.invitations.filter(
            ({ id }) => id !== invitationId,
        );
        updateUser({ ...user, invitations });
    },

    postponeInvitations: () =>
        set({
            postponedInvitationIds: get().user.invitations.map(({ id }) => id),
        }),

    finishOnboarding: () => set({ isOnboarding: false }),
}));
