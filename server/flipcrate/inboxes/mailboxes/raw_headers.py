from collections.abc import Iterable


def build_raw_headers(headers: Iterable[tuple[str, str]]) -> bytes:
    """Return a header block for the decoded names and values that a mail API reports."""
    # A line break in a value would start another header.
    lines = [f"{name}: {' '.join(value.split())}\r\n" for name, value in headers]
    return "".join(lines).encode(errors="replace") + b"\r\n"
