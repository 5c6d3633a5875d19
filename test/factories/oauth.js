export function buildStartedFlow() {
    return {
        authorizationUrl: "https://accounts.example.com/consent",
        flowSecret: "secret-1",
    };
}
