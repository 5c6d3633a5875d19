import { foundationScreens } from "./foundation";
import { inboxScreens } from "./inboxes";
import { labelScreens } from "./labels";
import { orderScreens } from "./orders";
import { packageScreens } from "./packages";
import { reportScreens } from "./reports";
import { salesScreens } from "./sales";
import { teamScreens } from "./teams";

/**
 * @typedef {object} Screen A screen or sheet that the screenshots and the screen checks visit.
 * @property {string} name
 * @property {string | null} [role] The demo team's login: "owner" by default, or null for a new, signed-out phone.
 * @property {string} [route]
 * @property {object} [params]
 * @property {string} [paramsQuery] SQL whose first row is added to `params`.
 * @property {Function} [prepare] Receives the phone after `route` has opened. It must not change the demo team.
 * @property {string} [finalRoute] The route that `prepare` leads to.
 * @property {boolean} [hasEmptyState] Whether to capture it for a new team too.
 * @property {boolean} [hasQuery] Whether it has loading and failed states.
 */

/** @type {Screen[]} */
export const screens = [
    ...foundationScreens,
    ...orderScreens,
    ...inboxScreens,
    ...teamScreens,
    ...packageScreens,
    ...salesScreens,
    ...labelScreens,
    ...reportScreens,
];

export async function openScreen(
    phone,
    { route, params, paramsQuery, prepare },
) {
    if (route) {
        const [row] = paramsQuery
            ? await phone.callPreview("executeSql", paramsQuery)
            : [{}];
        if (!row) {
            throw new Error(`paramsQuery of route=${route} matched no row`);
        }
        await phone.callPreview("openRoute", {
            name: route,
            params: { ...params, ...row },
        });
    }
    await prepare?.(phone);
    await phone.page
        .getByRole("progressbar", { name: "Loading" })
        .waitFor({ state: "hidden" });
}
