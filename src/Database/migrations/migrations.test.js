import { createHash } from "node:crypto";
import { migrations } from ".";

const RELEASED_MIGRATION_COUNT = 12;

// Phones never run a migration twice, so an edit to one, or to a builder that it calls, would give
// new and upgraded phones different schemas. Append a migration instead.
test("the SQL of released migrations is unchanged", () => {
    const sql = migrations
        .slice(0, RELEASED_MIGRATION_COUNT)
        .flat()
        .join(";")
        .replace(/\s+/g, " ");

    expect(createHash("sha256").update(sql).digest("hex")).toBe(
        "4d2d97c81858bf1f1b4ae6f8a2b230225a37c3e80d8b3bfb7d2d3c5214477841",
    );
});
