import { createDatabase } from "./createDatabase";
import { migrateDatabase } from "./migrate";
import { migrations } from "./migrations";

const STORAGE_KEY = "databaseRoles";

/** Keeps one database file per membership, and the role under which each was last opened. */
export function createDatabaseFiles({ openConnection, preferenceStorage }) {
    const databasesById = new Map();

    function getDatabase(membershipId) {
        if (!databasesById.has(membershipId)) {
            const connection = openConnection(`${membershipId}.sqlite`);
            databasesById.set(membershipId, createDatabase(connection));
        }
        return databasesById.get(membershipId);
    }

    async function readRoles() {
        return JSON.parse(await preferenceStorage.getItem(STORAGE_KEY)) ?? {};
    }

    async function writeRole(membershipId, role) {
        const roles = { ...(await readRoles()), [membershipId]: role };
        await preferenceStorage.setItem(STORAGE_KEY, JSON.stringify(roles));
    }

    async function openDatabase(membership) {
        await writeRole(membership.id, membership.role);
        const database = getDatabase(membership.id);
        await migrateDatabase(database, migrations);
        return database;
    }

    /** Returns the database of each membership that has been opened on this phone. */
    async function listDatabases() {
        return Object.keys(await readRoles()).map(membershipId => ({
            membershipId,
            database: getDatabase(membershipId),
        }));
    }

    /** Deletes the files of memberships that ended, or that were demoted to packer. */
    async function deleteRevokedDatabases(memberships) {
        for (const [membershipId, storedRole] of Object.entries(
            await readRoles(),
        )) {
            const role = memberships.find(
                ({ id }) => id === membershipId,
            )?.role;
            const isDemoted = role === "packer" && storedRole !== "packer";
            if (!role || isDemoted) {
                await getDatabase(membershipId).deleteFile();
                databasesById.delete(membershipId);
                await writeRole(membershipId, undefined);
            }
        }
    }

    return { openDatabase, listDatabases, deleteRevokedDatabases };
}
