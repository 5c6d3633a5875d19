"""A message body as the lines that a reader sees, whether it came as HTML or as plain text."""

from bisect import bisect
from dataclasses import dataclass
from functools import cached_property
from itertools import accumulate
from typing import Any
from urllib.parse import unquote

from flipcrate.parsing.text import make_comparison_key

# These limits bound the work of every extractor, whatever the size of the message.
MAX_LINE_LENGTH = 1500
MAX_LINE_COUNT = 3000
MAX_TEXT_LENGTH = 60_000
MAX_URL_COUNT = 300

MIN_IMAGE_MATCH_LENGTH = 8


@dataclass(frozen=True, slots=True)
class Line:
    text: str
    # Depth of the innermost container (element or paragraph) that also holds the previous line.
    # The lines of one item share a deeper container than the lines of two items.
    shared_depth: int = 0
    # True if the line opens a table cell to the right of another.
    is_next_cell: bool = False
    is_link: bool = False
    is_bold: bool = False
    # True if a plain-text line may be the rest of the previous one.
    is_continuation: bool = False
    # Alternative text of the image directly before the line; None without an image.
    image_text: str | None = None

    @property
    def matches_image(self) -> bool:
        """A product's image usually has the product's title as its alternative text."""
        if not self.image_text:
            return False
        key = make_comparison_key(self.text)
        return len(key) >= MIN_IMAGE_MATCH_LENGTH and key in make_comparison_key(self.image_text)


@dataclass(frozen=True)
class Layout:
    lines: tuple[Line, ...] = ()
    urls: tuple[str, ...] = ()
    # The schema.org objects of the body, shaped as JSON-LD.
    markup: tuple[Any, ...] = ()

    @cached_property
    def text(self) -> str:
        return "\n".join(line.text for line in self.lines)

    @cached_property
    def decoded_urls(self) -> list[str]:
        """The links, with the target of a click-tracking redirect made readable."""
        return [unquote(unquote(url[:MAX_LINE_LENGTH])) for url in self.urls[:MAX_URL_COUNT]]

    @cached_property
    def line_end_offsets(self) -> list[int]:
        return list(accumulate(len(line.text) + 1 for line in self.lines))

    def get_line_index(self, text_offset: int) -> int:
        return bisect(self.line_end_offsets, text_offset)


def truncate_lines(lines: list[Line]) -> list[Line]:
    end_offsets = list(accumulate(len(line.text) for line in lines[:MAX_LINE_COUNT]))
    return lines[: bisect(end_offsets, MAX_TEXT_LENGTH)]
