"""Reads an HTML body into a Layout."""

import re

from lxml import etree

from flipcrate.parsing.columns import pair_labels_with_values
from flipcrate.parsing.html_markup import read_markup
from flipcrate.parsing.layout import MAX_LINE_COUNT, MAX_LINE_LENGTH, Layout, Line
from flipcrate.parsing.text import clean_text, compile_pattern, split_word_list

CELL_TAGS = split_word_list("td th")
BLOCK_TAGS = CELL_TAGS | split_word_list("""
    address article blockquote body br center dd div dl dt footer h1 h2 h3 h4 h5 h6 header hr li
    ol p pre section table tr ul
""")
BOLD_TAGS = split_word_list("b h1 h2 h3 h4 h5 h6 strong")
BOLD_STYLE = compile_pattern(r"font-weight: ?(?:bold|[6-9]00)")
# Hidden elements are preheaders and responsive duplicates. Struck-out ones are list prices.
SKIPPED_TAGS = split_word_list("del s script strike style title")
SKIPPED_STYLE = compile_pattern(r"display ?: ?none|line-through")
SKIPPED_CLASS = compile_pattern(r"strike|line-through")
# libxml2 discards what follows these tags, and forwarded mail nests one document in another.
DOCUMENT_END = compile_pattern(r"</(?:body|html)>")
WHOLE_AMOUNT_END = re.compile(r"[$£€] ?[\d,]+$")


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
        lines=pair_labels_with_values(collector.lines[:MAX_LINE_COUNT]),
        urls=tuple(link.get("href", "") for link in root.iter("a")),
        markup=read_markup(root) if "schema.org" in html else (),
    )


def is_skipped(element: etree._Element) -> bool:
    return bool(
        element.tag in SKIPPED_TAGS
        or SKIPPED_STYLE.search(element.get("style", ""))
        or SKIPPED_CLASS.search(element.get("class", ""))
    )


def is_bold(element: etree._Element) -> bool:
    return element.tag in BOLD_TAGS or bool(BOLD_STYLE.search(element.get("style", "")))


class LineCollector:
    """Walks a document without recursion, and ends a line at each block boundary."""

    def __init__(self) -> None:
        self.lines: list[Line] = []
        self.open_elements: list[etree._Element] = []
        self.start_line()

    def start_line(self) -> None:
        self.fragments: list[str] = []
        # The innermost elements around the line's first text, which decide its emphasis.
        self.text_parents: list[etree._Element] = []
        self.shared_depth = len(self.open_elements)
        self.is_next_cell = False
        self.has_row_started = False
        self.image_text: str | None = None

    def read_tree(self, root: etree._Element) -> None:
        walker = etree.iterwalk(root, events=("start", "end"))
        for event, element in walker:
            if event == "end":
                self.close_element(element)
            elif is_skipped(element):
                walker.skip_subtree()
            else:
                self.open_element(element)
        self.end_line()

    def open_element(self, element: etree._Element) -> None:
        tag = element.tag
        if tag in BLOCK_TAGS:
            self.end_line()
        if tag == "tr":
            self.has_row_started = True
        elif tag in CELL_TAGS and not self.has_row_started:
            self.is_next_cell = True
        elif tag == "img" and not self.fragments:
            alternative_text = clean_text(element.get("alt", "")[:MAX_LINE_LENGTH])
            self.image_text = alternative_text or self.image_text or ""
        self.open_elements.append(element)
        self.add_text(element.text)

    def close_element(self, element: etree._Element) -> None:
        was_opened = self.open_elements and self.open_elements[-1] is element
        if was_opened:
            if element.tag in BLOCK_TAGS:
                self.end_line()
            self.open_elements.pop()
        if not self.fragments:
            self.shared_depth = min(self.shared_depth, len(self.open_elements))
        self.add_text(element.tail)

    def add_text(self, text: str | None) -> None:
        if not text or not self.open_elements or (text.isspace() and not self.fragments):
            return
        if not self.fragments:
            self.text_parents = self.open_elements[-3:]
        parent_tag = self.open_elements[-1].tag
        if parent_tag == "pre":
            for line_text in text.splitlines():
                self.fragments.append(line_text)
                self.end_line()
        elif parent_tag == "sup" and self.is_cents(text.strip()):
            self.fragments = ["".join(self.fragments).rstrip(), ".", text.strip()]
        else:
            self.fragments.append(text)

    def is_cents(self, superscript: str) -> bool:
        preceding_text = clean_text("".join(self.fragments[-5:]))
        return bool(re.fullmatch(r"\d\d", superscript) and WHOLE_AMOUNT_END.search(preceding_text))

    def end_line(self) -> None:
        if not self.fragments:
            return
        text = clean_text("".join(self.fragments))
        self.fragments = []
        if text:
            self.lines.append(
                Line(
                    text=text[:MAX_LINE_LENGTH],
                    shared_depth=self.shared_depth,
                    is_next_cell=self.is_next_cell,
                    is_link=any(parent.tag == "a" for parent in self.text_parents),
                    is_bold=any(map(is_bold, self.text_parents)),
                    image_text=self.image_text,
                )
            )
            self.start_line()
