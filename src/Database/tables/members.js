import { boolean, scalar } from "../columnTypes";

export const membersTable = {
    name: "members",
    noun: "member",
    columns: {
        userId: scalar,
        displayName: scalar,
        invitedEmail: scalar,
        role: scalar,
        status: scalar,
        createdAt: scalar,
        isOverSeatLimit: boolean,
    },
};
