export function buildMember(fields) {
    return {
        id: "member-2",
        userId: "user-2",
        displayName: "Priya Nair",
        invitedEmail: "priya@example.com",
        role: "helper",
        status: "active",
        createdAt: "2026-11-18T14:00:00Z",
        isOverSeatLimit: false,
        ...fields,
    };
}

export function buildInvitation(fields) {
    return {
        id: "member-9",
        role: "helper",
        teamId: "team-9",
        teamName: "Okafor Kicks",
        ownerName: "Sam Okafor",
        ownerEmail: "sam@example.com",
        ...fields,
    };
}
