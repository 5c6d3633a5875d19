"""Reorders a table with its labels in one row, so that each label precedes its own value."""

from collections.abc import Sequence
from itertools import takewhile

from flipcrate.parsing.body.layout import Line
from flipcrate.parsing.text import compile_pattern

MAX_COLUMN_COUNT = 6
MAX_TABLE_LINE_COUNT = 20
LABEL = compile_pattern(r"""
    (?:(?:order|purchase|invoice|confirmation|tracking|shipping|shipment|ship|delivery|billing|payment)
    \ ?(?:number|no\.?|\#|id|date|total|status|address|info|information|details|method|type)
    |(?:ship|shipped|shipping|deliver|bill|billed|sold)[ -](?:to|by|via)
    |date(?: ordered| placed)?|carrier|status|estimated (?:delivery|arrival))\ ?:?
""")


def pair_labels_with_values(lines: Sequence[Line]) -> tuple[Line, ...]:
    """Turn "Order no. | Date" above "1042 | March 3" into "Order no., 1042, Date, March 3"."""
    ordered_lines: list[Line] = []
    while (index := len(ordered_lines)) < len(lines):
        labels = read_label_row(lines[index : index + MAX_COLUMN_COUNT])
        start = index + len(labels)
        columns = split_columns(lines[start : start + MAX_TABLE_LINE_COUNT], len(labels))
        ordered_lines += [
            line
            for label, column in zip(labels, columns, strict=False)
            for line in (label, *column)
        ] or [lines[index]]
    return tuple(ordered_lines)


def read_label_row(lines: Sequence[Line]) -> list[Line]:
    if not LABEL.fullmatch(lines[0].text):
        return []
    next_cells = takewhile(lambda line: line.is_next_cell and LABEL.fullmatch(line.text), lines[1:])
    return [lines[0], *next_cells]


def split_columns(lines: Sequence[Line], column_count: int) -> list[list[Line]]:
    """Return the lines of each column, or nothing if `lines` do not start such a table."""
    if column_count < 2 or not lines or lines[0].is_next_cell:
        return []
    # Rows of single-line cells, such as two addresses side by side in plain text.
    end = 0
    while starts_row(lines[end:], column_count, table_depth=lines[0].shared_depth):
        end += column_count
    if end:
        return [list(lines[column:end:column_count]) for column in range(column_count)]
    # One row of multi-line cells. The rest of the last cell already follows its first line.
    columns: list[list[Line]] = [[]]
    for line in lines:
        if line.is_next_cell:
            columns.append([])
        columns[-1].append(line)
        if len(columns) == column_count:
            return columns
    return []


def starts_row(lines: Sequence[Line], column_count: int, *, table_depth: int) -> bool:
    if not lines or lines[0].shared_depth < table_depth or LABEL.fullmatch(lines[0].text):
        return False
    return len(list(takewhile(lambda line: line.is_next_cell, lines[1:]))) == column_count - 1
