const UNKNOWN_USPS_BARCODE = "420432159400111899223407551208";

function selectPackage(condition) {
    return `SELECT id AS packageId FROM packages WHERE direction = 'inbound' AND ${condition} ORDER BY lastEventAt DESC`;
}

const TODAY_PACKAGE = selectPackage(
    "status = 'out_for_delivery' AND NOT isStorePickup",
);

async function listNumbers(phone, status) {
    const rows = await phone.callPreview(
        "executeSql",
        `SELECT trackingNumber FROM packages
        WHERE direction = 'inbound' AND status = '${status}' AND trackingNumber != '' LIMIT 2`,
    );
    return rows.map(row => row.trackingNumber);
}

async function scanBarcode(phone, barcode, expectedText) {
    await phone.callPreview("showBarcode", barcode);
    await phone.getText(expectedText).waitFor();
}

export const packageScreens = [
    {
        name: "packages",
        route: "Packages",
        hasQuery: true,
        hasEmptyState: true,
    },
    {
        name: "package-group",
        route: "PackageGroup",
        params: { group: "inTransit" },
        hasQuery: true,
        hasEmptyState: true,
    },
    {
        name: "stale-packages",
        route: "StalePackages",
        hasQuery: true,
        hasEmptyState: true,
    },
    {
        name: "package-detail",
        route: "PackageDetail",
        paramsQuery: TODAY_PACKAGE,
        hasQuery: true,
    },
    {
        name: "package-delivered",
        route: "PackageDetail",
        paramsQuery: selectPackage("status = 'delivered'"),
    },
    {
        name: "package-exception",
        route: "PackageDetail",
        paramsQuery: selectPackage("status = 'exception'"),
    },
    {
        name: "package-menu",
        route: "PackageDetail",
        paramsQuery: TODAY_PACKAGE,
        prepare: phone => phone.pressButton("More actions"),
    },
    { name: "package-form", route: "PackageForm" },
    {
        name: "package-orders",
        route: "PackageOrders",
        paramsQuery: TODAY_PACKAGE,
    },
    {
        name: "reminder-form",
        route: "ReminderForm",
        params: { isDefault: false },
        paramsQuery: TODAY_PACKAGE,
    },
    { name: "alerts", route: "Alerts", hasQuery: true, hasEmptyState: true },
    { name: "scanner", route: "Scanner" },
    {
        name: "scanner-match",
        route: "Scanner",
        async prepare(phone) {
            const [number] = await listNumbers(phone, "out_for_delivery");
            await scanBarcode(phone, number, "Package found");
        },
    },
    {
        name: "scanner-no-match",
        route: "Scanner",
        prepare: phone =>
            scanBarcode(phone, UNKNOWN_USPS_BARCODE, "No match yet"),
    },
    {
        name: "scanner-receive",
        route: "Scanner",
        // Delivered packages, so that the demo team stays unchanged.
        async prepare(phone) {
            const [first, second] = await listNumbers(phone, "delivered");
            await phone.page.getByRole("radio", { name: "Receive" }).click();
            await scanBarcode(phone, first, "1 box received");
            await scanBarcode(phone, UNKNOWN_USPS_BARCODE, "Unknown box");
            await scanBarcode(phone, second, "2 boxes received");
        },
    },
    {
        name: "scanner-manual-entry",
        async prepare(phone) {
            await phone.setControls({ isCameraDenied: true });
            await phone.callPreview("openRoute", { name: "Scanner" });
            await phone.fillField(
                "Tracking number or barcode",
                "9400 1118 9922 3407 5512 08",
            );
            await phone.pressButton("Look up");
            await phone.getText("No match yet").waitFor();
            await phone.setControls({ isCameraDenied: false });
        },
    },
];
