export function sumBy(rows, getValue) {
    return rows.reduce((total, row) => total + getValue(row), 0);
}
