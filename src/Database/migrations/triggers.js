// Builds the triggers that keep derived tables current. In each callback, `row` is "NEW" or "OLD".

function buildTrigger({ name, event, source, condition = "true", statements }) {
    return `CREATE TRIGGER ${name} AFTER ${event} ON ${source} WHEN ${condition}
        BEGIN ${statements.join(";")}; END`;
}

/** Returns the statements that replace the rows of `table` matching `condition` with those of `views`. */
export function buildRefresh(table, views, condition) {
    return [
        `DELETE FROM ${table} WHERE ${condition}`,
        ...views.map(
            view =>
                `INSERT INTO ${table} SELECT * FROM ${view} WHERE ${condition}`,
        ),
    ];
}

/** Runs `buildStatements(row)` after each write to `source` that meets `buildCondition(row)`. */
export function buildRefreshTriggers({
    source,
    target,
    buildCondition,
    buildStatements,
}) {
    const rowsByEvent = { INSERT: "NEW", UPDATE: "NEW", DELETE: "OLD" };
    return Object.entries(rowsByEvent).map(([event, row]) =>
        buildTrigger({
            name: `${source}_${event}_${target}`,
            event,
            source,
            condition: buildCondition?.(row),
            statements: buildStatements(row),
        }),
    );
}

/**
 * Keeps `target` equal to `SELECT keys, count(*) AS rowCount, sums FROM source GROUP BY keys`.
 * `buildStatements(row)` runs after each change to a group.
 */
export function buildSumTriggers({
    source,
    target,
    keys,
    sums,
    buildStatements = () => [],
}) {
    const buildAddition = (row, sign) =>
        `INSERT INTO ${target} (${keys}, rowCount, ${sums})
        VALUES (${keys.map(key => `${row}.${key}`)}, ${sign}, ${sums.map(sum => `${sign} * ${row}.${sum}`)})
        ON CONFLICT DO UPDATE SET ${["rowCount", ...sums].map(sum => `${sum} = ${sum} + excluded.${sum}`)}`;
    const addition = [buildAddition("NEW", 1), ...buildStatements("NEW")];
    const subtraction = [
        buildAddition("OLD", -1),
        `DELETE FROM ${target} WHERE rowCount = 0 AND (${keys}) = (${keys.map(key => `OLD.${key}`)})`,
        ...buildStatements("OLD"),
    ];
    return [
        ["INSERT", "INSERT", addition],
        ["UPDATE", `UPDATE OF ${keys}, ${sums}`, [...subtraction, ...addition]],
        ["DELETE", "DELETE", subtraction],
    ].map(([action, event, statements]) =>
        buildTrigger({
            name: `${source}_${action}_${target}`,
            event,
            source,
            statements,
        }),
    );
}
