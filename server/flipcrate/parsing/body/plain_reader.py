"""Reads a plain-text body into a Layout."""

import re
from html import unescape

from flipcrate.parsing.body.columns import pair_labels_with_values
from flipcrate.parsing.body.layout import (
    MAX_LINE_COUNT,
    MAX_LINE_LENGTH,
    Layout,
    Line,
    truncate_lines,
)
from flipcrate.parsing.text import clean_text

BODY_DEPTH, PARAGRAPH_DEPTH, ROW_DEPTH = range(3)
# Many rows are blank, or held only a link.
MAX_ROW_COUNT = 5 * MAX_LINE_COUNT
# Mail clients wrap text at 72 to 78 columns.
WRAPPED_LINE_LENGTHS = range(62, 79)

URL = re.compile(r"https?://[^\s<>()\[\]]+")
IMAGE = re.compile(r"\[(?:image|cid):[^\[\]]{0,400}\]")
QUOTE_PREFIX = re.compile(r"^[> ]+")
# What remains of Markdown and of links once their URLs are removed.
LINK_TEXT = re.compile(r"\[([^\[\]]*)\]\( *\)")
DECORATION = re.compile(r"\( *\)|< *>|\[ *\]|[-=_*~]{3,}|^(?:[-•]|#+) |\*(?!\d{4})")
PIPE_ROW = re.compile(r"^\||\|$|\| +\||\| *(?:[$£€]\d|\d+ *\||qty|quantity)", re.IGNORECASE)
COLUMN_GAP = re.compile(r"\t| {3,}| {2}(?=[-$£€\d])|(?<=\d) {2}|\.{4,}")


def read_plain_text(text: str) -> Layout:
    lines: list[Line] = []
    previous_row = ""
    for raw_row in IMAGE.sub("", URL.sub("", text)).splitlines()[:MAX_ROW_COUNT]:
        row = remove_decoration(raw_row.strip()[:MAX_LINE_LENGTH])
        cells = split_cells(row)
        if cells:
            first_line = Line(
                cells[0],
                shared_depth=PARAGRAPH_DEPTH if previous_row else BODY_DEPTH,
                is_continuation=len(previous_row) in WRAPPED_LINE_LENGTHS,
            )
            lines.append(first_line)
            lines += [Line(cell, shared_depth=ROW_DEPTH, is_next_cell=True) for cell in cells[1:]]
        previous_row = " ".join(cells)
    return Layout(
        lines=pair_labels_with_values(truncate_lines(lines)), urls=tuple(URL.findall(text))
    )


def remove_decoration(row: str) -> str:
    unquoted_row = unescape(QUOTE_PREFIX.sub("", row))
    return DECORATION.sub("", LINK_TEXT.sub(r"\1", unquoted_row)).strip()


def split_cells(row: str) -> list[str]:
    cells = row.split("|") if PIPE_ROW.search(row) else COLUMN_GAP.split(row)
    return [text for cell in cells if (text := clean_text(cell))]
