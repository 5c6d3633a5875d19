import { randomUUID } from "node:crypto";
import { createAccount, createEmailAddress, devClient } from "./server";

/** Returns the account of a new team's owner, who has no phone. */
export async function createOwnerAccount(plan) {
    const email = createEmailAddress();
    return createAccount(
        (await devClient.post("/login", { email, plan })).data,
    );
}

export async function inviteMember(owner, { email, role }) {
    return (await owner.apiClient.post("/team/members", { email, role })).data;
}

/** Signs a new user in on `phone`, and accepts an invitation to a new Pro team. */
export async function joinTeam(phone, role) {
    const owner = await createOwnerAccount("pro");
    const email = createEmailAddress();
    const member = await inviteMember(owner, { email, role });
    await phone.callPreview("signIn", { email });
    await phone.pressButton("Join team");
    await phone.waitForSync();
    return { owner, member };
}

/** Verifies a receipt of the fake store. */
export function redeemPlan(owner, plan) {
    const receipt = JSON.stringify({
        subscriptionId: randomUUID(),
        plan,
        period: "month",
        expiresAt: "2100-01-01T00:00:00Z",
    });
    return owner.apiClient.post("/plan/verify", { receipt });
}
