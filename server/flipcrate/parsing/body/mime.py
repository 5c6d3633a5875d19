"""Reads a message's MIME structure and decodes its bodies."""

from collections.abc import Iterator
from email.message import Message
from email.parser import BytesParser
from typing import cast

from flipcrate.parsing.body.html_reader import read_html
from flipcrate.parsing.body.layout import Layout
from flipcrate.parsing.body.plain_reader import read_plain_text
from flipcrate.parsing.headers import HEADER_POLICY

# The standard parser compares every line with every open boundary, so nesting multiplies its cost.
MAX_CONTAINER_COUNT = 25
CONTAINER_TYPES = (b"multipart/", b"message/rfc822")
BODY_READERS = {"text/html": read_html, "text/plain": read_plain_text}


def read_message(raw_message: bytes) -> Message:
    is_too_complex = sum(map(raw_message.lower().count, CONTAINER_TYPES)) > MAX_CONTAINER_COUNT
    return BytesParser(policy=HEADER_POLICY).parsebytes(raw_message, headersonly=is_too_complex)


def read_layouts(message: Message) -> Iterator[Layout]:
    """Yield the HTML body, then the plain-text body, decoding each only on demand."""
    for content_type, read_body in BODY_READERS.items():
        texts = [
            decode_part(part)
            for part in message.walk()
            if part.get_content_type() == content_type
            and part.get_content_disposition() != "attachment"
        ]
        if texts:
            yield read_body("\n".join(texts))


def decode_part(part: Message) -> str:
    payload = cast(bytes, part.get_payload(decode=True))
    return payload.decode(part.get_content_charset("utf-8"), errors="replace")
