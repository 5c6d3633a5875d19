"""Reads an HTML body into a Layout."""

import re
from dataclasses import dataclass
from functools import lru_cache

from lxml import etree

from flipcrate.parsing.body.columns import pair_labels_with_values
from flipcrate.parsing.body.layout import MAX_LINE_LENGTH, Layout, Line, truncate_lines
from flipcrate.parsing.body.markup_reader import read_markup
from flipcrate.parsing.body.plain_reader import read_plain_text
from flipcrate.parsing.text import clean_text, compile_pattern, split_word_list

# Before white space collapses, which in indented HTML is most of a line.
MAX_RAW_LINE_LENGTH = 10 * MAX_LINE_LENGTH
CELL_TAGS = split_word_list("td th")
BLOCK_TAGS = CELL_TAGS | split_word_list("""
    address article blockquote body br center dd div dl dt footer h1 h2 h3 h4 h5 h6 header hr li
    ol p pre section table tr ul
""")
BLOCK_STYLE = compile_pattern(r"display ?: ?(?:block|table)")
FLEX_STYLE = compile_pattern(r"display ?: ?flex")
BOLD_TAGS = split_word_list("b h1 h2 h3 h4 h5 h6 strong")
BOLD_STYLE = compile_pattern(r"font-weight: ?(?:bold|[6-9]00)")
# Hidden elements are preheaders and responsive duplicates. Struck-out ones are list prices.
SKIPPED_TAGS = split_word_list("del s script strike style title")
SKIPPED_STYLE = compile_pattern(r"display ?: ?none|line-through")
SKIPPED_CLASS = compile_pattern(r"strike|line-through")
# libxml2 discards what follows these tags, and forwarded mail nests one document in another.
DOCUMENT_END = compile_pattern(r"</(?:body|html)>")
WHOLE_AMOUNT = re.compile(r"[$£€]\s*[\d,]+\s*$")
CENTS = re.compile(r"\s*\d\d\s*")


def read_html(html: str) -> Layout:
    parser = etree.HTMLParser(
        encoding="utf-8", remove_comments=True, remove_pis=True, huge_tree=True
    )
    root = etree.HTML(DOCUMENT_END.sub("", html).encode(errors="replace"), parser)
    if root is None:
        return Layout()
    collector = LineCollector()
    collector.read_tree(root)
    return Layout(
        lines=pair_labels_with_values(truncate_lines(collector.lines)),
        urls=tuple(link.get("href", "") for link in root.iter("a")),
        markup=read_markup(root) if "schema.org" in html else (),
    )


@dataclass(frozen=True, slots=True)
class Display:
    tag: str
    is_skipped: bool = False
    is_block: bool = False
    is_bold: bool = False
    # The children of a flex container are laid out as blocks, whatever their tag.
    is_flex_container: bool = False


# Templates repeat a few styles thousands of times.
@lru_cache(maxsize=2048)
def compute_display(tag: str, style: str, class_names: str, is_flex_item: bool) -> Display:
    is_skipped = tag in SKIPPED_TAGS or SKIPPED_STYLE.search(style)
    return Display(
        tag=tag,
        is_skipped=bool(is_skipped or SKIPPED_CLASS.search(class_names)),
        is_block=tag in BLOCK_TAGS or is_flex_item or bool(BLOCK_STYLE.search(style)),
        is_bold=tag in BOLD_TAGS or bool(BOLD_STYLE.search(style)),
        is_flex_container=bool(FLEX_STYLE.search(style)),
    )


class LineCollector:
    """Walks a document without recursion, and ends a line at each block boundary."""

    def __init__(self) -> None:
        self.lines: list[Line] = []
        self.open_elements = [Display("document")]
        self.start_line()

    def start_line(self) -> None:
        self.text = ""
        # The innermost elements around the line's first text, which decide its emphasis.
        self.text_parents: list[Display] = []
        self.shared_depth = len(self.open_elements)
        self.is_next_cell = False
        self.has_row_started = False
        self.image_text: str | None = None

    def read_tree(self, root: etree._Element) -> None:
        walker = etree.iterwalk(root, events=("start", "end"))
        for event, element in walker:
            if event == "end":
                self.close_element(element)
            elif self.open_element(element).is_skipped:
                walker.skip_subtree()
        self.end_line()

    def open_element(self, element: etree._Element) -> Display:
        tag = element.tag
        style = element.get("style", "")[:MAX_LINE_LENGTH]
        class_names = element.get("class", "")[:MAX_LINE_LENGTH]
        display = compute_display(tag, style, class_names, self.open_elements[-1].is_flex_container)
        if display.is_block and self.text:
            self.end_line()
        self.open_elements.append(display)
        if display.is_skipped:
            return display
        if tag == "tr":
            self.has_row_started = True
        elif tag in CELL_TAGS:
            self.is_next_cell = not self.has_row_started
        elif tag == "img" and not self.text:
            alternative_text = clean_text(element.get("alt", "")[:MAX_LINE_LENGTH])
            self.image_text = alternative_text or self.image_text or ""
        self.add_text(element.text)
        return display

    def close_element(self, element: etree._Element) -> None:
        if self.open_elements.pop().is_block and self.text:
            self.end_line()
        if not self.text and len(self.open_elements) < self.shared_depth:
            self.shared_depth = len(self.open_elements)
        self.add_text(element.tail)

    def add_text(self, text: str | None) -> None:
        if not text or (not self.text and text.isspace()) or len(self.text) > MAX_RAW_LINE_LENGTH:
            return
        if not self.text:
            self.text_parents = self.open_elements[-3:]
        parent_tag = self.open_elements[-1].tag
        if parent_tag == "pre" and "\n" in text:
            self.end_line()
            self.lines += read_plain_text(text).lines
        elif parent_tag == "sup" and CENTS.fullmatch(text) and WHOLE_AMOUNT.search(self.text[-50:]):
            self.text = f"{self.text.rstrip()}.{text.strip()}"
        else:
            self.text += text

    def end_line(self) -> None:
        self.text = clean_text(self.text)[:MAX_LINE_LENGTH]
        if self.text:
            line = Line(
                text=self.text,
                shared_depth=self.shared_depth,
                is_next_cell=self.is_next_cell,
                is_link=any(parent.tag == "a" for parent in self.text_parents),
                is_bold=any(parent.is_bold for parent in self.text_parents),
                image_text=self.image_text,
            )
            self.lines.append(line)
            self.start_line()
