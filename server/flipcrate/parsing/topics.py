"""What an email can announce, and the phrases that announce it."""

from enum import Enum

from flipcrate.parsing.results import EmailKind, TrackingStatus
from flipcrate.parsing.text import compile_pattern


class Topic(Enum):
    # Mail that names an order without changing it, or that is about no purchase.
    UNRELATED = (EmailKind.UNKNOWN, None)
    CANCELED = (EmailKind.CANCEL, None)
    REFUNDED = (EmailKind.REFUND, None)
    DELIVERY_PROBLEM = (EmailKind.SHIPPING, TrackingStatus.EXCEPTION)
    READY_FOR_PICKUP = (EmailKind.SHIPPING, TrackingStatus.OUT_FOR_DELIVERY, True)
    PICKED_UP = (EmailKind.DELIVERY, TrackingStatus.DELIVERED, True)
    DELIVERED = (EmailKind.DELIVERY, TrackingStatus.DELIVERED)
    OUT_FOR_DELIVERY = (EmailKind.SHIPPING, TrackingStatus.OUT_FOR_DELIVERY)
    LABEL_CREATED = (EmailKind.SHIPPING, TrackingStatus.PENDING)
    SHIPPED = (EmailKind.SHIPPING, TrackingStatus.IN_TRANSIT)
    ORDERED = (EmailKind.ORDER, None)

    def __init__(
        self, kind: EmailKind, status: TrackingStatus | None, is_pickup: bool = False
    ) -> None:
        self.kind = kind
        self.status = status
        self.is_pickup = is_pickup


UNABLE = r"(?:unable to|not able to|n't able to|could ?n[o']t|can ?not|can't)"
PACKAGE = r"(?:package|parcel|shipment|delivery)"

# The first topic that matches decides.
TOPIC_PHRASES = {
    Topic.UNRELATED: r"""
        \byou(?:'ve| have)?(?: just)? (?:sold|made (?:a|the) sale)|\b(?:just|item|has) sold\b(?! out| by)
        |\bsale confirmation|\byour (?:sale|buyer|payout|earnings|listing)\b|^sold\b(?:[,:!]| -)
        |\b(?:have|received|got) a new order|\] ?:? ?new (?:customer )?order|\border \S+ placed by\b
        |\breceived the following order from|\b(?:to|by) the buyer\b
        |\b(?:unable to|could ?n[o']t|n't able to) (?:be )?cancel(?! or\b)|\b(?:not|n't) (?:been )?cancell?ed
        |\bcancell?ation (?:request(?!.*(?:approved|confirmed|complete|success))|failed|unsuccessful)
        |\breceived your (?:cancell?ation|request to cancel)
    """,
    Topic.CANCELED: rf"""
        \bcancell?ed\b|\b(?:had|have|has|needed) to cancel|\border (?:\S*\d\S* (?:- )?)?cancell?ation\b(?! polic)
        |^cancell?ation\b(?! polic)|\bcancell?ation (?:notice|notification|confirm|of\b|request)
        |{UNABLE} (?:fulfill?|complete|process) (?:(?!payment)\w+ ){{0,3}}order
        |\bremoved (?:\w+ ){{0,2}}from your order|\bstorniert|\bannulée|\bcancelado
        |\b(?:items?|products?)\b.{{0,30}} (?:no longer available|out of stock)
    """,
    Topic.REFUNDED: r"""
        \b(?:your|partial|issued a|processed a) refund\b|\brefunded\b
        |\brefund (?:notification|notice|confirm|issued|processed|initiated|approved|complete|for|on
        |of|from|has|is|was)
    """,
    Topic.DELIVERY_PROBLEM: rf"""
        \b{PACKAGE} (?:exception|attempt|failed)|\b(?:attempted|missed|failed) delivery|\bwe missed you
        |(?:{UNABLE}|tried to|attempted to) (?:be )?deliver|\bundeliverable|\breturn\w* to sender
        |\b{PACKAGE}\b.{{0,40}}\b(?:delay(?:ed)?|running late)\b|\b(?:not|n't) (?:been )?delivered
    """,
    Topic.READY_FOR_PICKUP: r"""
        \b(?:ready|available) (?:for|to) (?:\S+ )?(?:pick(?:ed)?[ -]?up|collect(?:ion)?)\b
    """,
    Topic.PICKED_UP: r"""
        \b(?:been|was|were|you|you've|order) (?:picked up|collected)\b(?! by)|^picked up\b(?! by)
        |\bfor (?:picking up|collecting)\b|\bpick[ -]?up (?:is )?complete
    """,
    Topic.DELIVERED: rf"""
        (?<!being )(?<!get it )(?<!\bbe )\bdelivered\b|(?<!^just )\barrived\b(?! (?:at|in) (?!your))
        |\b(?:it's|(?:order|{PACKAGE}) is|items are) here\b|(?<!the )(?<!\ba )\bdelivery (?:confirmation|complete)
        |\bwas left (?:at|in|on|near|with)\b|\bwurde zugestellt|\ba été livré|\b(?:sido|fue) entregado
    """,
    Topic.OUT_FOR_DELIVERY: r"""
        \bout for delivery|\b(?:arriv(?:es?|ing)|coming|due|deliver(?:y|ed|ing)(?: is)?) today\b
        |\bkommt heute
    """,
    Topic.LABEL_CREATED: r"""
        \blabel (?:has been |was )?created|\babout to ship|\bgetting ready to ship
    """,
    Topic.SHIPPED: rf"""
        \b(?:shipped|d[ie]spatched|fulfilled)\b(?! (?:by|to:?$|from|separately))|\bin transit
        |\bon (?:its|it's|the|their) way(?! to (?:us|our)\b)|\bfinished processing your order
        |\b(?:headed|heading|coming) your way|\bon the move|\ben route
        |\b(?:ship|shipping|shipment|dispatch|fulfillment) (?:confirmation|notification|notice)
        |\b(?:order|{PACKAGE})\b.{{0,30}} (?:has been|was) sent\b
        |\bversandt|\bversendet|\bunterwegs|\bexpédiée?|\ben camino
    """,
    Topic.ORDERED: r"""
        (?:order|purchase)(?:'s)?\b.{0,40}\b(?:confirmed|received|placed|being processed)\b
        |(?:order|purchase) (?:confirmation|acknowledge?ment|receipt)|^ordered:
        |\b(?:received|got|confirming|confirmation of|processing|working on|preparing) your\b.{0,30}order
        |\bbestellbestätigung|\bconfirmation de (?:votre )?commande|\bconfirmación de(?:l| tu)? pedido
    """,
}
TOPIC_PATTERNS = {topic: compile_pattern(phrases) for topic, phrases in TOPIC_PHRASES.items()}

# A question, a condition or a promise announces nothing: "We'll write when it has shipped."
HYPOTHETICAL_CLAUSE = compile_pattern(r"""
    ^.*\?$|\b(?:if|once|when|until|unless|as soon as|in case|after (?:it|your|the|an))\b.*
    |(?:\bwill|'ll) (?!(?:arrive|be delivered) today).*
    |\b(?:may|might|can(?:not|'t)?|could(?! not)|should|would|(?<!able )to|must)(?: \w+){0,2}? (?:be|get|receive)\b
    (?! delivered today).*
    |\b(?:orders|packages) (?:\w+ ){0,4}are\b.*|(?:\bnot|n't)(?: yet| been)* (?:shipped|dispatched)\b
""")


def match_topic(sentence: str) -> Topic | None:
    statement = HYPOTHETICAL_CLAUSE.sub("", sentence)
    topics = (topic for topic, pattern in TOPIC_PATTERNS.items() if pattern.search(statement))
    return next(topics, None)
