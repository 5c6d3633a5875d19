import { listOrderLots } from "./lots";
import { getOrder } from "./orders";
import { listOrderPackages } from "./packages";
import { isRetailerPersonal } from "./retailerRules";

function listOrderEmails(database, orderId) {
    return database.execute(
        `SELECT id, subject, recipient, receivedAt
        FROM orderEmails JOIN sourceEmails ON id = sourceEmailId
        WHERE orderId = ? ORDER BY receivedAt`,
        [orderId],
    );
}

/** Returns everything that Order Detail shows, or null if the order was deleted. */
export async function getOrderDetails(database, orderId) {
    const order = await getOrder(database, orderId);
    return (
        order && {
            order,
            packages: await listOrderPackages(database, orderId),
            emails: await listOrderEmails(database, orderId),
            lots: await listOrderLots(database, orderId),
            hasRetailerRule: await isRetailerPersonal(database, order.retailer),
        }
    );
}
