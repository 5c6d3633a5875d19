"""Decides what an email announces, from its subject and then from its opening lines."""

import re
from collections.abc import Iterable
from typing import NamedTuple

from flipcrate.parsing.body.layout import Layout
from flipcrate.parsing.candidates import is_marketing
from flipcrate.parsing.kinds.subjects import (
    NOTICE_SUBJECT,
    PARCEL_SUBJECT,
    PAYMENT_SUBJECT,
    RETURN_SUBJECT,
    SERVICE_SUBJECT,
    UNRELATED_SUBJECT,
    UPDATE_SUBJECT,
)
from flipcrate.parsing.kinds.topics import CONDITION, QUESTION, Topic, match_topic
from flipcrate.parsing.receipt.sections import CANCELED_STATUS, ITEMS
from flipcrate.parsing.shipping.shipments import LABELLED_NUMBERS
from flipcrate.parsing.text import compile_pattern

OPENING_LINE_COUNT = 30
ORDER_TOPICS = (Topic.ORDERED, Topic.CANCELED, Topic.REFUNDED)
SENTENCE_BREAK = re.compile(r"(?<=[.!?]) (?=\D)")
ORDER_STATUS_BREAK = compile_pattern(r"(?:(?<=following status:)|(?<=order status:))\n")

PARTIAL_WORDING = compile_pattern(r"\b(?:part|partial\w*|some|items?|products?)\b")
NAMED_ITEMS = rf"(?:following {ITEMS}|{ITEMS} (?:listed )?below|(?<=ed )an item)"
PARTIAL_BODY_WORDING = compile_pattern(rf"""
    \b(?:(?:rest|remainder) of (?:your|the) order
    |(?:remaining|other) items (?:\w+ ){{0,3}}(?:will|are)
    |cancel\w* (?:the )?{NAMED_ITEMS}|{NAMED_ITEMS} (?:\S+ ){{0,8}}cancell?ed)\b
""")
CHANGE_WORDING = compile_pattern(r"""
    \b(?:delay\w*|back-?order\w*|release date|on hold|out of stock|unavailable|declined|problem
    |updated|changed|adjusted|modified|rescheduled|new (?:\w+ ){0,2}date|longer than|sorry)\b
""")
CONDITIONAL_CLAUSE = compile_pattern(f"{QUESTION}|{CONDITION}")
PRODUCT_TITLE = compile_pattern(r"""
    [\"“][^\"“”]*[\"”]|(?<=\border) (?:of|for) .*?(?= (?:has|have|is|was)\b| \w+ed\W*$|$)
""")
GOODS_LABEL = compile_pattern(r"(?m)^shipping(?: address| (?:&|and) handling)?:?$|^sku\b")
LEGAL_WORDING = compile_pattern(r"\b(?:reserves? the right|subject to|all sales are final)\b")
PROGRESS_STEP = compile_pattern(r"""
    (?:(?:order )?(?:ordered|placed|received|confirmed|processing|in progress|preparing|shipped
    |dispatched|delivered)|in transit|on (?:its|the) way|out for delivery|arrived
    |ready for pick ?up|picked up)
""")
PROGRESS_BAR_LINE = compile_pattern(rf"(?:{PROGRESS_STEP.pattern}\W{{0,5}}){{1,6}}")
# Shipping and cancellation mail says thanks too, so this is weaker evidence than any topic.
THANKS = compile_pattern(r"""
    \bthank(?:s| you)\b.{0,30}\bfor (?:\S+ ){0,4}?(?:(?:pre-?)?order|purchas|shopping|buying)
    |\byour (?:\S+ ){0,3}receipt\b|\breceipt (?:for|from)\b|\bgot 'em|\border is in(?:!|\W*$)
    |\byou(?:'ve)?(?: just)? (?:bought|purchased|won)\b|\bgetting your order ready
""")


class Announcement(NamedTuple):
    topic: Topic
    # The words that announce it.
    sentence: str

    def is_partial(self, layout: Layout) -> bool:
        return bool(
            PARTIAL_WORDING.search(self.sentence) or PARTIAL_BODY_WORDING.search(layout.text)
        )


def find_announcement(subject: str, layout: Layout) -> Announcement | None:
    headline = remove_product_title(subject)
    from_subject = list_announcements(SENTENCE_BREAK.split(headline))
    if is_unrelated(headline, next(iter(from_subject), None), layout):
        return Announcement(Topic.UNRELATED, subject)
    if RETURN_SUBJECT.search(headline):
        from_body = list_announcements(list_opening_sentences(layout))
        return find_return_refund(from_subject + from_body, subject)
    if from_subject:
        return Announcement(from_subject[0].topic, subject)
    return find_body_announcement(headline, layout)


def is_unrelated(headline: str, announcement: Announcement | None, layout: Layout) -> bool:
    # A shipping label or SKU overrides a service word in the subject, as in "Ticket to Ride".
    names_service = SERVICE_SUBJECT.search(headline) and not GOODS_LABEL.search(layout.text)
    if not announcement:
        patterns = (UNRELATED_SUBJECT, PAYMENT_SUBJECT)
        return bool(names_service) or any(pattern.search(headline) for pattern in patterns)
    # "Delivered! How did we do?" is still a delivery, and a subscription box is still a parcel.
    is_service = names_service and not announcement.topic.status
    return bool(is_service or UNRELATED_SUBJECT.search(announcement.sentence))


def remove_product_title(subject: str) -> str:
    """A product's name can contain any word, as in "Order confirmed: Canceled stamp lot"."""
    headline = PRODUCT_TITLE.sub("", subject)
    prefix = headline.partition(": ")[0]
    return prefix if match_topic(prefix) or THANKS.search(prefix) else headline


def find_body_announcement(headline: str, layout: Layout) -> Announcement | None:
    is_notice = is_change_notice(headline, layout)
    is_thanks = THANKS.search(headline) and not is_notice
    if PARCEL_SUBJECT.search(headline) or LABELLED_NUMBERS.search(layout.text):
        default = Announcement(Topic.ORDERED if is_thanks else Topic.SHIPPED, headline)
        return find_parcel_announcement(layout) or default
    if is_thanks:
        return Announcement(Topic.ORDERED, headline)
    sentences = list_opening_sentences(layout)
    for announcement in list_announcements(sentences):
        if announcement.topic is not Topic.ORDERED or not is_notice:
            return announcement
    is_confirmation = not is_notice and any(map(THANKS.search, sentences))
    return Announcement(Topic.ORDERED, headline) if is_confirmation else None


def is_change_notice(headline: str, layout: Layout) -> bool:
    if NOTICE_SUBJECT.search(headline):
        return True
    return bool(UPDATE_SUBJECT.search(headline)) and any(
        CHANGE_WORDING.search(CONDITIONAL_CLAUSE.sub("", sentence))
        for sentence in list_opening_sentences(layout)
    )


def find_parcel_announcement(layout: Layout) -> Announcement | None:
    """Shipping mail also recalls that the order was placed, and lists its canceled lines."""
    announcements = list_announcements(list_opening_sentences(layout))
    return next(
        (announcement for announcement in announcements if announcement.topic not in ORDER_TOPICS),
        None,
    )


def list_opening_sentences(layout: Layout) -> list[str]:
    opening_text = "\n".join(line.text for line in layout.lines[:OPENING_LINE_COUNT])
    texts = ORDER_STATUS_BREAK.sub(" ", opening_text).splitlines()
    texts = [text for text in texts if not CANCELED_STATUS.fullmatch(text)]
    steps = {text for text in texts if PROGRESS_BAR_LINE.fullmatch(text)}
    # One step alone is a headline. Several are a progress bar, which names every future state.
    if len(PROGRESS_STEP.findall(" ".join(steps))) > 1:
        texts = [text for text in texts if text not in steps]
    # A line that starts in lower case continues the sentence above it.
    paragraphs = re.sub(r"\n(?=[a-z])", " ", "\n".join(texts)).splitlines()
    return [
        sentence
        for text in paragraphs
        for sentence in SENTENCE_BREAK.split(LEGAL_WORDING.split(text)[0])
        if "your" in sentence.lower() or not is_marketing(sentence)
    ]


def list_announcements(sentences: Iterable[str]) -> list[Announcement]:
    return [
        Announcement(topic, sentence) for sentence in sentences if (topic := match_topic(sentence))
    ]


def find_return_refund(announcements: list[Announcement], subject: str) -> Announcement:
    """A return's parcel travels to the store, so only its refund concerns the order."""
    refunds = (
        announcement for announcement in announcements if announcement.topic is Topic.REFUNDED
    )
    return next(refunds, Announcement(Topic.UNRELATED, subject))
