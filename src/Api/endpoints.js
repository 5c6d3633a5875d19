export const endpoints = {
    capabilities: "/capabilities",
    currentUser: "/me",
    refreshTokens: "/auth/refresh",
    sendCode: "/auth/code",
    signOut: "/auth/sign-out",
    sync: "/sync",
    syncChanges: "/sync/changes",
    verifyCode: "/auth/verify",
};
