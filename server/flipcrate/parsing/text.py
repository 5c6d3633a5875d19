"""Text normalization shared by every extractor."""

import re
import unicodedata

# Control, zero-width and direction characters, which senders put even inside order numbers.
INVISIBLE_CHARACTERS = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f\xad\u034f\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f"
    "\ud800-\udfff\ufe0e\ufe0f\ufeff]"
)
NON_ALPHANUMERIC = re.compile(r"[\W_]+")


def compile_pattern(pattern: str) -> re.Pattern[str]:
    """Compile a case-insensitive pattern, ignoring line breaks and the indentation after them.

    Unlike re.VERBOSE, this keeps the spaces inside a line, so phrases read as they are written.
    """
    return re.compile(re.sub(r"\n *", "", pattern), re.IGNORECASE)


def clean_text(text: str) -> str:
    """Return `text` on one line, with single spaces, plain punctuation and nothing invisible."""
    visible_text = INVISIBLE_CHARACTERS.sub("", text)
    return " ".join(visible_text.replace("’", "'").replace("‑", "-").split())


def make_comparison_key(text: str) -> str:
    """Reduce `text` to its letters and digits, without case or accents."""
    return NON_ALPHANUMERIC.sub("", unicodedata.normalize("NFKD", text)).casefold()


def split_word_list(words: str) -> frozenset[str]:
    return frozenset(words.split())
