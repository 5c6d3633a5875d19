"""Decides from the headers alone whether a message's body is worth fetching."""

from collections.abc import Collection

from flipcrate.parsing.carriers import get_carrier_by_domain
from flipcrate.parsing.results import ParsedHeaders
from flipcrate.parsing.retailers import is_listed_sender, is_non_store
from flipcrate.parsing.text import compile_pattern

ORDER_WORDS = compile_pattern(r"""
    \b(?:(?:pre-?|back-?)?order(?:s|ed)?|purchased?|receipt|invoice|confirm(?:ed|ation)
    |ship(?:s|ped|ping|ments?)?|d[ie]spatch(?:ed)?|packages?|parcels?|tracking|in transit
    |deliver(?:y|ed)|arriv(?:ed|es|ing)|on (?:its|it's|the|their) way|your way|it's here
    |pick(?:ed)?[ -]?up|ready (?:to collect|for collection)|cancel\w*|refund\w*
    |no longer available|for shopping|got 'em|you won|your (?:items?|return))\b
    |\#[a-z]{0,4}\d{4}
""")
# Uses of the order words that advertise.
PROMOTIONAL_PHRASES = compile_pattern(r"""
    \b(?:free|fast|same[ -]day|next[ -]day)(?: [\w-]+)? (?:shipping|delivery|pick[ -]?up)
    |\b(?:off|on|with) (?:your (?:next |first |entire )|all |any |every )(?:orders?|purchases?)
    |\boff (?:your )?(?:orders?|purchases?)|\bwith purchase|\bnext (?:order|purchase)
    |\borders (?:over|of|above|\$)|\b(?:pre-?)?order (?:now|today|by|early)|\bjust arrived
    |\bships free
""")
TRANSACTIONAL_ADDRESS = compile_pattern(
    r"(?<![a-z])(?:order|ship[pm]|tracking|receipt|transaction)"
)
MARKETING_WORDS = compile_pattern(r"""
    \d ?% off|[$£€]\d+ off|\bup to [$£€]?\d|\bsave (?:up to|big|on|[$£€]?\d)
    |\b(?:sale|deals?|clearance|coupons?|bogo|new arrivals?|just (?:dropped|in|landed)|last chance
    |ends (?:today|tonight|soon|tomorrow)|shop (?:now|the|our)|don't miss|limited time|weekly ad
    |black friday|cyber monday|gift (?:guide|ideas)|trending|top picks|best ?sellers|newsletter
    |price drop|back in stock)\b
""")


def is_candidate(headers: ParsedHeaders, *, learned_senders: Collection[str] = ()) -> bool:
    """`learned_senders` holds the `headers.sender` values that have produced an order."""
    if headers.is_notification or is_non_store(headers.sender):
        return False
    if mentions_order(headers.subject):
        return True
    is_known_sender = bool(
        headers.sender in learned_senders
        or TRANSACTIONAL_ADDRESS.search(headers.sender)
        or is_listed_sender(headers.sender)
        or get_carrier_by_domain(headers.sender)
    )
    return is_known_sender and not is_marketing(headers.subject)


def mentions_order(subject: str) -> bool:
    return bool(ORDER_WORDS.search(PROMOTIONAL_PHRASES.sub("", subject)))


def is_marketing(subject: str) -> bool:
    return bool(MARKETING_WORDS.search(subject) or PROMOTIONAL_PHRASES.search(subject))
