import { open } from "@op-engineering/op-sqlite";

export function openConnection(name) {
    const connection = open({ name });
    return {
        execute: async (sql, parameters) =>
            (await connection.execute(sql, parameters)).rows,
        deleteFile: async () => connection.delete(),
    };
}
