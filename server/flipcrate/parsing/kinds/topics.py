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


UNABLE = r"(?:unable to|not able to|\w+n't able to|could ?n[o']t|can ?not|can't)"
PACKAGE = r"(?:package|parcel|shipment|delivery)"

# The first topic that matches decides.
TOPIC_PHRASES = {
    # The user is the seller, or a cancellation did not happen.
    Topic.UNRELATED: rf"""
        you(?:'ve| have)?(?: just)? (?:sold|made (?:a|the) sale)
        |(?:just|item|has) sold\b(?! out| by)|^sold(?:[,:!]| -)|sale confirmation
        |your (?:sale|buyer|payout|earnings|listing)\b|(?:to|by) the buyer\b
        |(?:have|received|got) a new order|received the following order from|time to ship\W*$
        |(?:(?<=\] )|(?<=\]: ))new (?:customer )?order|order \S+ placed by\b
        |{UNABLE} (?:be )?cancel(?:l?ed)?\b(?! or\b)|(?:not|\w+n't) (?:been )?cancell?ed
        |cancell?ation (?:failed|unsuccessful|request(?!.*(?:approved|confirmed|complete|success)))
        |received your (?:cancell?ation|request to cancel)
    """,
    Topic.CANCELED: rf"""
        cancell?ed\b(?! reversal)|(?:had|have|has|needed) to cancel|order (?:\S+ ){{0,3}}voided
        |(?:^|order (?:\S*\d\S* (?:- )?)?)cancell?ation\b(?! polic)
        |cancell?ation (?:notice|notification|confirm|of\b|request)
        |{UNABLE} (?:fulfill?|complete|process) (?:(?!payment)\w+ ){{0,3}}order
        |order (?:\S+ )?{UNABLE} be (?:fulfilled|completed|processed)
        |removed (?:\w+ ){{0,2}}from your order
        |(?:items?|products?)\b.{{0,30}} (?:no longer available|unavailable|out of stock|sold out)
        |storniert|annulée|cancelado|annullato
    """,
    Topic.REFUNDED: r"""
        refunded\b|(?:your|partial|issued a|processed a) refund\b
        |refund (?:notification|notice|confirm|issued|processed|initiated|approved|complete)
        |refund (?:for|on|of|from|has|is|was|in the amount)\b
        |credit (?:memo|note|slip)|credited (?:\S+ )?back
    """,
    Topic.DELIVERY_PROBLEM: rf"""
        {PACKAGE} (?:exception|attempt|failed)|(?:attempted|missed|failed) delivery|we missed you
        |(?:{UNABLE}|tried to|attempted to) (?:be )?deliver|(?:not|\w+n't) (?:been )?delivered
        |undeliverable|return\w* to sender|{PACKAGE}\b.{{0,40}}\b(?:delay(?:ed)?|running late)\b
    """,
    Topic.READY_FOR_PICKUP: r"""
        (?:ready|available) (?:for|to) (?:\S+ )?(?:pick(?:ed)?[ -]?up|collect(?:ion)?)\b
    """,
    Topic.PICKED_UP: r"""
        (?:^|(?:been|was|were|you|you've|order) )(?:picked up|collected)\b(?! by)
        |for (?:picking up|collecting)\b|pick[ -]?up (?:is )?complete
    """,
    Topic.DELIVERED: rf"""
        (?<!being )(?<!\bbe )delivered\b
        |(?<!^just )(?<!(?:receipt|invoice) has )arrived\b
        (?! (?:at|in) (?!your (?!local|post|area|country)))
        |(?:it's|(?:order|{PACKAGE}) is|items are) here\b
        |(?:was|been) (?:left (?:at|in|on|near|with)\b|dropped off(?! (?:with|to|at [a-x])))
        |(?<!the )(?<!\ba )delivery (?:confirmation|complete)
        |(?:^|wurde )zugestellt|^geliefert|(?:^|a été )livré|(?:^|sido )entregado
        |(?:^|stato )consegnato
    """,
    Topic.OUT_FOR_DELIVERY: r"""
        out for delivery|(?:arriv(?:es?|ing)|coming|due|deliver(?:y|ed|ing)(?: is)?) today\b
        |kommt heute|in zustellung
    """,
    Topic.LABEL_CREATED: r"label (?:has been |was )?created|about to ship|getting ready to ship",
    Topic.SHIPPED: rf"""
        (?:shipped|d[ie]spatched|fulfilled)\b(?! (?:by|to:?$|from|separately))
        |on (?:its|it's|the|their) way(?! to (?:us|our)\b)|(?:headed|heading|coming) your way
        |in transit|on the move|en route|finished processing your order
        |left (?:our|the) (?:warehouse|building|facility)|(?:we|we've|have) sent your (?:order|item)
        |(?:ship|shipping|shipment|dispatch|fulfillment) (?:confirmation|notification|notice)
        |(?:order|{PACKAGE})\b.{{0,30}} (?:has been|was) (?:sent|shipped|dispatched)\b
        |versandt|versendet|unterwegs|expédiée?|enviado|en camino|spedito
    """,
    Topic.ORDERED: r"""
        (?:(?:pre)?order|purchase)\b.{0,40}\b(?:confirmed|received|placed|being processed)\b
        |(?:(?:pre)?order|purchase) (?:confirmation|acknowledge?ment|receipt)|^ordered(?::|$)
        |(?:received|got|confirming|confirmation of|processing|working on|preparing)
        \ your\b.{0,30}order
        |bestellbestätigung|confirmation de (?:votre )?commande|confirmación de(?:l| tu)? pedido
    """,
}
TOPIC_PATTERNS = {
    topic: compile_pattern(rf"\b(?:{phrases})") for topic, phrases in TOPIC_PHRASES.items()
}

# These announce nothing, as in "We'll write when your order has shipped."
QUESTION = r"^.*\?$"
CONDITION = r"\b(?:if|once|when|until|unless|as soon as|in case|after (?:it|your|the|an))\b.*"
PROMISE = r"(?:\b(?:refund )?will|'ll) (?!(?:arrive|be delivered) today).*"
POSSIBILITY = r"""
    \b(?:may|might|can(?:not|'t)?|could(?! not)|should|would|(?<!able )to|must)
    (?: \w+){0,2}? (?:be|get|receive)\b(?! delivered today| picked up| collected).*
"""
POLICY = r"""
    \b(?:\w+ed )?(?<!your )orders (?:\w+ ){0,4}(?:are|get)\b.*|\b(?:gets|usually|typically) .*
    |\b(?:are automatically|from being) .*
    |\b(?:shipped|dispatched|delivered|refunded) (?:within|in \d|in as|tomorrow|fast|free|every)\b
"""
OFFER = r"\b(?:get|have|want) (?:it|them|your|packages?) (?:\w+ ){0,2}(?:delivered|shipped)\b"
NOT_YET = r"""
    (?:\bnot|n't)(?: yet| been){0,2} (?:shipped|dispatched|arrived|refunded|picked up|ready)\b
    |\balmost ready\b
"""
BACKORDER = r"""
    \b(?:temporarily|currently) (?:out of stock|unavailable)
    |\b(?:out of stock|unavailable)(?=.{0,60}\b(?:back-?order|delay))
"""
HYPOTHETICAL_CLAUSE = compile_pattern(
    "|".join((QUESTION, CONDITION, PROMISE, POSSIBILITY, POLICY, OFFER, NOT_YET, BACKORDER))
)
# These mean "shipped", although their verbs announce a delivery elsewhere.
CARRIER_HANDOVER = compile_pattern(r"""
    \b(?:delivered|handed(?: over)?) to (?:the |our )?(?:carrier|courier)\b
    |\b(?:package|parcel|shipment) (?:has been|was) picked up
""")


def match_topic(sentence: str) -> Topic | None:
    statement = CARRIER_HANDOVER.sub("shipped", HYPOTHETICAL_CLAUSE.sub("", sentence))
    topics = (topic for topic, pattern in TOPIC_PATTERNS.items() if pattern.search(statement))
    return next(topics, None)
