import { decodeRow } from "./columnTypes";
import { membersTable } from "./tables/members";

/** The owner, then active members, then invitations. */
export async function listMembers(database) {
    const rows = await database.execute(
        "SELECT * FROM members ORDER BY role <> 'owner', status = 'invited', createdAt, invitedEmail",
    );
    return rows.map(row => decodeRow(membersTable, row));
}
