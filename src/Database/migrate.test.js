import { openTestConnection } from "../../test/database";
import { createDatabase } from "./createDatabase";
import { migrateDatabase } from "./migrate";

const CREATE_NOTES = [
    "CREATE TABLE notes (body TEXT)",
    "INSERT INTO notes VALUES ('first')",
];
const ADD_AUTHOR = ["ALTER TABLE notes ADD COLUMN author TEXT"];

async function openMigratedDatabase(migrations) {
    const database = createDatabase(openTestConnection());
    await migrateDatabase(database, migrations);
    return database;
}

test("an upgrade runs only the new migrations and keeps the rows", async () => {
    const database = await openMigratedDatabase([CREATE_NOTES]);

    await migrateDatabase(database, [CREATE_NOTES, ADD_AUTHOR]);

    expect(await database.execute("SELECT * FROM notes")).toEqual([
        { body: "first", author: null },
    ]);
});

test("a failed upgrade changes nothing", async () => {
    const database = await openMigratedDatabase([CREATE_NOTES]);

    const upgrade = migrateDatabase(database, [
        CREATE_NOTES,
        ADD_AUTHOR,
        ["NOT SQL"],
    ]);

    await expect(upgrade).rejects.toMatchObject({ code: "SQLITE_ERROR" });
    expect(await database.execute("SELECT * FROM notes")).toEqual([
        { body: "first" },
    ]);
});

test("a database from a newer app is refused", async () => {
    const database = await openMigratedDatabase([CREATE_NOTES, ADD_AUTHOR]);

    await expect(migrateDatabase(database, [CREATE_NOTES])).rejects.toThrow(
        "user_version=2",
    );
});
