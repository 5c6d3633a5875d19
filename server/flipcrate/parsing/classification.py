"""Decides what an email announces, from its subject and then from its opening lines."""

import re
from collections.abc import Iterable
from typing import NamedTuple

from flipcrate.parsing.layout import Layout
from flipcrate.parsing.shipments import LABELLED_NUMBERS
from flipcrate.parsing.text import compile_pattern
from flipcrate.parsing.topics import Topic, match_topic

OPENING_LINE_COUNT = 30
ORDER_TOPICS = (Topic.ORDERED, Topic.CANCELED, Topic.REFUNDED)
SENTENCE_BREAK = re.compile(r"(?<=[.!?]) (?=\D)")

# Mail that quotes an order, often in full, without changing it.
UNRELATED_SUBJECT = compile_pattern(r"""
    ^re ?:|\b(?:write|leave|submit) (?:us )?a review|\b(?:review|rate) your (?!order\b)|\bfeedback\b
    |\bsurvey\b|\bhow (?:was|did|is|are|do you like)\b|\bwhat (?:do|did) you think|\btell us\b
    |\byou(?:'ve| have)?(?: just)? earned|\b(?:points|rewards?) (?:balance|statement|summary|earned)
    |\b(?:in|complete) your (?:cart|bag|basket|checkout)|\bleft something
    |\breturn (?:request|label|started|instructions|reminder|drop|confirm)|\bdrop[ -]?off confirm
    |\bpayment (?:was |has )?(?:declined|failed|issue|problem|revision)|\bupdate (?:your )?payment
    |\b(?:will|may|about to) be cancell?ed|\b(?:avoid|prevent) cancell?ation
""")
RETURN_SUBJECT = compile_pattern(r"\byour (?:\w+ )?return\b")
SERVICE_SUBJECT = compile_pattern(r"""
    \b(?:subscription|membership|booking|reservation|itinerary|renewal|donation|tickets?)\b
    |\byour (?:\w+ ){0,3}(?:trip|ride|flight|stay)\b
""")
# Follows a confirmation and may repeat all of it. Only its body says whether the order changed.
NOTICE_SUBJECT = compile_pattern(r"""
    \b(?:problem|issue|action (?:required|needed)|delay(?:ed)?|reminder|changed?|updated?|adjust\w+
    |on hold|back-?order\w*|verify|review|forg[eo]t|(?:about|regarding) your)\b
""")
PARTIAL_WORDING = compile_pattern(r"\b(?:part|partial\w*|some|items?|products?)\b")
QUOTATION = compile_pattern(r"[\"“][^\"“”]*[\"”]")
PROGRESS_STEP = compile_pattern(r"""
    (?:(?:order )?(?:ordered|placed|received|confirmed|processing|in progress|preparing|shipped
    |dispatched|delivered)|in transit|on (?:its|the) way|out for delivery|arrived
    |ready for pick ?up|picked up)
""")
PROGRESS_BAR_LINE = compile_pattern(rf"(?:{PROGRESS_STEP.pattern}\W{{0,5}}){{1,6}}")
ITEM_STATUS = compile_pattern(r"(?:status: )?(?:cancell?ed|refunded)")
# Shipping and cancellation mail says thanks too, so this is weaker evidence than any topic.
THANKS = compile_pattern(r"""
    \bthank(?:s| you)\b.{0,30}\bfor (?:\S+ ){0,4}?(?:(?:pre-?)?order|purchas|shopping|buying)
    |\byour (?:\S+ ){0,3}receipt\b|\breceipt (?:for|from)\b|\bgot 'em|\border is in\W*$
    |\byou(?:'ve)?(?: just)? (?:bought|purchased|won)\b|\bgetting your order ready
""")
SHIPPING_HINT = compile_pattern(r"""
    \b(?:shipping|shipment|delivery|tracking) (?:update|notification|estimate|number|info)
    |\b(?:order|package|parcel|shipment)\b.{0,40}\b(?:will (?:arrive|be delivered)|arrives|arriving|is coming)
    |^(?:now )?arriving\b
""")


class Announcement(NamedTuple):
    topic: Topic
    # The words that announce it.
    sentence: str

    @property
    def is_partial(self) -> bool:
        return bool(PARTIAL_WORDING.search(self.sentence))


def find_announcement(subject: str, layout: Layout) -> Announcement | None:
    headline = remove_product_title(subject)
    from_subject = list_announcements(SENTENCE_BREAK.split(headline))
    is_about_parcel = any(announcement.topic.status for announcement in from_subject)
    is_about_service = SERVICE_SUBJECT.search(headline) and not is_about_parcel
    if is_about_service or UNRELATED_SUBJECT.search(headline):
        return Announcement(Topic.UNRELATED, subject)
    if RETURN_SUBJECT.search(headline):
        from_body = list_announcements(list_opening_sentences(layout))
        return find_return_refund(from_subject + from_body, subject)
    if from_subject:
        return Announcement(from_subject[0].topic, subject)
    return find_body_announcement(headline, layout)


def remove_product_title(subject: str) -> str:
    """A product's name can contain any word, as in "Order confirmed: Canceled stamp lot"."""
    unquoted_subject = QUOTATION.sub("", subject)
    prefix = unquoted_subject.partition(": ")[0]
    return prefix if match_topic(prefix) or THANKS.search(prefix) else unquoted_subject


def find_body_announcement(headline: str, layout: Layout) -> Announcement | None:
    is_notice = NOTICE_SUBJECT.search(headline)
    has_shipped = LABELLED_NUMBERS.search(layout.text) or SHIPPING_HINT.search(headline)
    is_thanks = THANKS.search(headline) and not is_notice
    sentences = list_opening_sentences(layout)
    announcements = list_announcements(sentences)
    if has_shipped:
        # Shipping mail also recalls that the order was placed, and lists its canceled lines.
        updates = (each for each in announcements if each.topic not in ORDER_TOPICS)
        return next(updates, Announcement(Topic.ORDERED if is_thanks else Topic.SHIPPED, headline))
    if is_thanks:
        return Announcement(Topic.ORDERED, headline)
    for announcement in announcements:
        if announcement.topic is not Topic.ORDERED or not is_notice:
            return announcement
    is_confirmation = not is_notice and any(map(THANKS.search, sentences))
    return Announcement(Topic.ORDERED, headline) if is_confirmation else None


def list_opening_sentences(layout: Layout) -> list[str]:
    opening_lines = layout.lines[:OPENING_LINE_COUNT]
    texts = [line.text for line in opening_lines if not ITEM_STATUS.fullmatch(line.text)]
    steps = {text for text in texts if PROGRESS_BAR_LINE.fullmatch(text)}
    # One step alone is a headline. Several are a progress bar, which names every future state.
    if len(PROGRESS_STEP.findall(" ".join(steps))) > 1:
        texts = [text for text in texts if text not in steps]
    # A line that starts in lower case continues the sentence above it.
    paragraphs = re.sub(r"\n(?=[a-z])", " ", "\n".join(texts)).splitlines()
    return [sentence for text in paragraphs for sentence in SENTENCE_BREAK.split(text)]


def list_announcements(sentences: Iterable[str]) -> list[Announcement]:
    return [Announcement(topic, each) for each in sentences if (topic := match_topic(each))]


def find_return_refund(announcements: list[Announcement], subject: str) -> Announcement:
    """A return's parcel travels to the store, so only its refund concerns the order."""
    refunds = (each for each in announcements if each.topic is Topic.REFUNDED)
    return next(refunds, Announcement(Topic.UNRELATED, subject))
