"""Turns an HTML body into lines of text, one for each block."""

from lxml import etree

from flipcrate.parsing.text import clean_text


def list_lines(html: str) -> list[str]:
    root = etree.HTML(html.encode(), etree.HTMLParser(encoding="utf-8"))
    texts = [] if root is None else [clean_text(str(text)) for text in root.itertext()]
    return [text for text in texts if text]
