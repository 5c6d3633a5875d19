import { createDatabase } from "./createDatabase";

test("a statement after deleteFile does not reach the connection", async () => {
    const connection = { execute: jest.fn(), deleteFile: jest.fn() };
    const database = createDatabase(connection);

    await Promise.allSettled([
        database.deleteFile(),
        database.execute("SELECT 1"),
    ]);

    expect(connection.execute).not.toHaveBeenCalled();
});
