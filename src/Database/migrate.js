/** Applies the `migrations` that SQLite's user_version does not count yet. */
export async function migrateDatabase(database, migrations) {
    await database.runTransaction(async transaction => {
        const [{ user_version: version }] = await transaction.execute(
            "PRAGMA user_version",
        );
        if (version > migrations.length) {
            throw new Error(
                `user_version=${version} is newer than this app's ${migrations.length} migrations`,
            );
        }
        for (const statement of migrations.slice(version).flat()) {
            await transaction.execute(statement);
        }
        await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
    });
}
