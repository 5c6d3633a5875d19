"""Recognizes the headings that say what the products below them are."""

from enum import Enum, auto

from flipcrate.parsing.body.layout import Layout
from flipcrate.parsing.text import compile_pattern

MAX_HEADING_LENGTH = 90


class Section(Enum):
    # No heading so far.
    UNTITLED = auto()
    # The lines that the email is about.
    MAIN = auto()
    CANCELED = auto()
    # Lines of the same order that this email does not ship, deliver or cancel.
    REMAINING = auto()
    RECOMMENDED = auto()


ITEMS = r"(?:item|product)(?:s|\(s\))?"
HEADINGS = {
    Section.RECOMMENDED: r"""
        \b(?:you(?:'ll| may| might| will)(?: also)? (?:like|love|need|enjoy|be interested)
        |also (?:bought|viewed|like)|bought together|recommend(?:ed|ations)\b|related (?:to|items)
        |(?:picks?|picked|just|more|deals|selected|suggested) for you\b|another look)
        |^(?:we recommend|top picks|trending|best ?sellers|buy it again|recently viewed|inspired by
        |(?:similar|popular|sponsored|featured) (?:items|products)|sponsored$
        |complete (?:the|your) (?:look|set)|more to (?:love|explore|consider)
        |(?:keep|continue) shopping|(?:explore|discover|shop) (?:more|similar)|customers love)
    """,
    Section.REMAINING: rf"""
        ^(?:the |your )?(?:other|remaining|unshipped|backordered|pending)
        \ (?:{ITEMS}|shipments?|packages?)\b(?! will| may)
        |^(?:also in|(?:the )?rest of|still (?:in|on)) (?:your|this) order:?$
        |^(?:{ITEMS} |what's )?(?:(?:previously|already|not yet|yet to be) (?:shipped|delivered)
        |still (?:to come|to ship|processing|coming|being \w+|on (?:the|its|their) way)
        |(?:shipping|arriving|coming) (?:later|soon)|(?:not in this|in (?:other|another)) \w+)
        (?: {ITEMS})?(?: \(\d+\))?\W?$
        |^(?:{ITEMS} (?:shipping|shipped|arriving)|shipping) separately
    """,
    Section.CANCELED: rf"""
        ^(?:(?:cancell?ed|removed|unavailable|out[ -]of[ -]stock) {ITEMS}
        |(?:\d+ )?{ITEMS} (?:cancell?ed|removed|unavailable|no longer available))(?: \(\d+\))?\W?$
        |\b(?:following|these|this) {ITEMS} (?:\w+ ){{1,2}}cancell?ed:$
        |^(?:here's )?what(?:'s| was| we| you)(?: been)? cancell?ed\W?$
    """,
    Section.MAIN: rf"""
        ^(?:(?:your )?(?:order|purchase|shipment|package|{ITEMS}) (?:summary|details|contents)
        |(?:{ITEMS} |what's )?in (?:this|your) (?:order|package|shipment|box|delivery)
        |{ITEMS} (?:ordered|purchased|shipped|delivered|refunded)(?: in this \w+)?
        |(?:your|ordered|purchased|shipped|delivered|refunded) {ITEMS}
        |(?:here's )?what you (?:ordered|bought))(?: \(\d+\))?\W?$
    """,
}
HEADING_PATTERNS = {section: compile_pattern(heading) for section, heading in HEADINGS.items()}
# Marks one item, whereas a heading applies to every item below it.
CANCELED_STATUS = compile_pattern(r"(?:status: )?(?:cancell?ed|refunded|out of stock|unavailable)")
ORDER_HEADER = compile_pattern(r"\border ?(?:#|(?:number|no|id|date)\b)")


def get_next_section(section: Section, text: str) -> Section | None:
    """Return the section that `text` starts. A "Best sellers" above the order was a menu entry."""
    if section is Section.RECOMMENDED and ORDER_HEADER.search(text):
        return Section.UNTITLED
    return match_heading(text)


def match_heading(text: str) -> Section | None:
    if len(text) > MAX_HEADING_LENGTH:
        return None
    sections = (section for section, pattern in HEADING_PATTERNS.items() if pattern.search(text))
    return next(sections, None)


def remove_remaining_items(layout: Layout) -> Layout:
    """Return the part of `layout` above a heading such as "Other items in your order"."""
    for index, line in enumerate(layout.lines):
        if match_heading(line.text) is Section.REMAINING:
            return Layout(lines=layout.lines[:index])
    return layout
