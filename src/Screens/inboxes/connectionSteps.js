/** The steps of the server's connection test, in order, with the error codes that fail each. */
export const CONNECTION_STEPS = [
    {
        errorCodes: [
            "host_not_found",
            "host_not_allowed",
            "connection_timeout",
            "connection_failed",
        ],
        errorTitle: "We couldn’t reach the server",
        errorSummary: "No mail server answered there.",
        labels: { passed: "Server reached", failed: "Server not reached" },
    },
    {
        errorCodes: ["certificate_invalid", "tls_failed"],
        errorTitle: "The connection isn’t secure",
        errorSummary: "We didn’t send your password.",
        labels: {
            passed: "Secure connection",
            failed: "No secure connection",
            skipped: "Security not checked",
        },
    },
    {
        errorCodes: ["credential_refused", "mailbox_unavailable"],
        errorTitle: "We couldn’t sign in",
        errorSummary: "The server answered but didn’t let us in.",
        labels: { failed: "Sign-in refused", skipped: "Sign-in not tried" },
    },
];

export function findFailedStep(error) {
    return CONNECTION_STEPS.find(step => step.errorCodes.includes(error?.code));
}
