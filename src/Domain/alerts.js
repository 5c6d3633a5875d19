import { formatCount, formatNumber } from "./text";

// An alert continues a burst if it follows the previous one within this interval.
const BURST_INTERVAL_MS = 10 * 60_000;
const MAX_MESSAGE_COUNT = 4;

/** Returns the screen that an alert opens, in the form that openTarget takes. */
export function getAlertTarget({ id: alertId, orderId, packageId }) {
    if (orderId) {
        return { alertId, route: "OrderDetail", params: { orderId } };
    }
    if (packageId) {
        return { alertId, route: "PackageDetail", params: { packageId } };
    }
    return { alertId, route: "Inboxes" };
}

/** Returns the pending ones of `similarAlerts`, after the shown ones that they continue. */
function selectBurst(similarAlerts) {
    const timestamps = similarAlerts.map(({ createdAt }) =>
        Date.parse(createdAt),
    );
    let startIndex = similarAlerts.findIndex(({ isPending }) => isPending);
    while (
        startIndex > 0 &&
        timestamps[startIndex] - timestamps[startIndex - 1] <= BURST_INTERVAL_MS
    ) {
        startIndex -= 1;
    }
    return similarAlerts.slice(startIndex);
}

function buildBurstMessage(burst) {
    const [firstAlert] = burst;
    const lastAlert = burst[burst.length - 1];
    const subjectCount = new Set(
        burst.map(alert => alert.orderId ?? alert.packageId ?? alert.inboxId),
    ).size;
    const message = {
        id: `alert.${firstAlert.id}`,
        kind: firstAlert.kind,
        isSilent: !firstAlert.isPending,
    };
    if (subjectCount === 1) {
        return {
            ...message,
            title: lastAlert.title,
            body: lastAlert.body,
            target: getAlertTarget(lastAlert),
        };
    }
    return {
        ...message,
        title: `${formatNumber(subjectCount)} ${lastAlert.groupTitle}`,
        body: `${lastAlert.body} and ${formatNumber(subjectCount - 1)} more`,
        target: { route: "Alerts" },
    };
}

/**
 * Returns the push messages for `alerts`, which are oldest first and were shown unless `isPending`.
 * A growing burst keeps its message's ID, so it updates one notification silently.
 */
export function buildAlertMessages(alerts) {
    const pendingAlerts = alerts.filter(({ isPending }) => isPending);
    const groupTitles = new Set(
        pendingAlerts.map(({ groupTitle }) => groupTitle),
    );
    const messages = Array.from(groupTitles, groupTitle =>
        buildBurstMessage(
            selectBurst(
                alerts.filter(alert => alert.groupTitle === groupTitle),
            ),
        ),
    );
    if (messages.length <= MAX_MESSAGE_COUNT) {
        return messages;
    }
    return [
        {
            id: `summary.${pendingAlerts[0].id}`,
            kind: pendingAlerts[0].kind,
            title: formatCount(pendingAlerts.length, "new alert"),
            body: [...new Set(messages.map(({ title }) => title))].join(", "),
            target: { route: "Alerts" },
        },
    ];
}
