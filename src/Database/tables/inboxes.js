import { boolean, scalar } from "../columnTypes";

export const inboxesTable = {
    name: "inboxes",
    noun: "inbox",
    columns: {
        provider: scalar,
        address: scalar,
        imapHost: scalar,
        imapPort: scalar,
        status: scalar,
        lastScanAt: scalar,
        lastError: scalar,
        scannedSince: scalar,
        isScanning: boolean,
        scanReadCount: scalar,
        scanTotalCount: scalar,
        isPausedByPlan: boolean,
    },
};
