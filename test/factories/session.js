export function buildMembership({
    id = "member-1",
    role = "owner",
    isOverSeatLimit = false,
    team,
} = {}) {
    return {
        id,
        role,
        isOverSeatLimit,
        team: {
            id: "team-1",
            ownerId: "user-1",
            name: "Reyes Resale",
            plan: "pro",
            planPeriod: "year",
            planExpiresAt: null,
            currency: "USD",
            timeZone: "America/New_York",
            ...team,
        },
    };
}

export function buildSession({
    memberships = [buildMembership()],
    invitations = [],
    isNewUser = false,
} = {}) {
    return {
        user: {
            id: "user-1",
            email: "jordan@example.com",
            displayName: "Jordan Reyes",
            memberships,
            invitations,
        },
        tokens: { accessToken: "access-1", refreshToken: "refresh-1" },
        isNewUser,
    };
}

export function buildPage(fields) {
    return {
        changes: {},
        deletions: {},
        cursor: "cursor-1",
        hasMore: false,
        progress: 1,
        requiresFullSync: false,
        membership: buildMembership(),
        ...fields,
    };
}
