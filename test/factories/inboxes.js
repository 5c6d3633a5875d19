export function buildInbox(fields) {
    return {
        id: "inbox-1",
        provider: "gmail",
        address: "drops@example.com",
        imapHost: "",
        imapPort: null,
        status: "active",
        lastScanAt: "2026-11-19T14:39:00Z",
        lastError: "",
        scannedSince: "2026-08-21T14:00:00Z",
        isScanning: false,
        scanReadCount: 0,
        scanTotalCount: 0,
        isPausedByPlan: false,
        ...fields,
    };
}
