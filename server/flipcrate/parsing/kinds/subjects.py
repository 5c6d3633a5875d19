"""What a subject line says beyond the topic that it announces."""

from flipcrate.parsing.text import compile_pattern

# Mail that quotes an order, often in full, without changing it.
CONVERSATION = r"^re ?:|sent (?:you )?a message|new message"
REVIEW_REQUEST = r"""
    (?:write|leave|submit) (?:us )?a review|(?:review|rate|share) your (?!order\b)|feedback|survey
    |how (?:was|did|is|are|do you like)\b|what (?:do|did) you think|tell us\b
    |your (?:opinion|thoughts)|(?:loving|liking|enjoying) your
"""
LOYALTY = r"""
    you(?:'ve| have)?(?: just)? earned|(?:points|rewards?) (?:balance|statement|summary|earned)
    |(?:points|rewards?|coupons?|e-?gift ?cards?) (?:is|are|has|have|was)\b
"""
ABANDONED_CART = r"(?:in|complete) your (?:cart|bag|basket|checkout)|left something"
OUTBOUND_PARCEL = r"""
    return (?:request|label|started|instructions|reminder|drop|confirm)|drop[ -]?off confirm
    |your (?:\w+ )?shipping label|you for shipping
"""
PAYMENT_PROBLEM = r"""
    payment (?:was |has )?(?:declined|failed|issue|problem|revision)|update (?:your )?payment
    |(?:will|may|about to) be cancell?ed|(?:avoid|prevent) cancell?ation
"""
UNRELATED_SUBJECT = compile_pattern(
    rf"\b(?:{CONVERSATION}|{REVIEW_REQUEST}|{LOYALTY}|{ABANDONED_CART}|{OUTBOUND_PARCEL})"
)
PAYMENT_SUBJECT = compile_pattern(rf"\b(?:{PAYMENT_PROBLEM})")
RETURN_SUBJECT = compile_pattern(r"\byour (?:\w+ )?return\b")
SERVICE_SUBJECT = compile_pattern(r"""
    \b(?:subscription|membership|renewal|donation|booking|reservation|itinerary|appointment
    |tickets?|executed|your (?:\w+ ){0,3}(?:trip|ride|flight|stay))\b
""")
# Follows a confirmation and may repeat all of it. Only its body says whether the order changed.
NOTICE_SUBJECT = compile_pattern(r"""
    \b(?:problem|issue|action (?:required|needed)|delay(?:ed)?|reminder|changed?|updated
    |adjust(?:ed|ment)|release date|on hold|back-?order\w*|verify|review|forg[eo]t
    |rescheduled|(?<!update )(?:about|regarding) your)\b
""")
# Heads a notice or, at a store that gives all its mail one subject, the confirmation.
UPDATE_SUBJECT = compile_pattern(r"\bupdate\b")
# Implies a parcel without saying how far it has come.
PARCEL_SUBJECT = compile_pattern(r"""
    \b(?:shipping|shipment|delivery|tracking) (?:update|notification|estimate|number|info)
    |\b(?:order|package|parcel)\b.{0,40}\b(?:will (?:arrive|be delivered)|arriv(?:es|ing)|is coming)
    |^(?:now )?arriving\b|^(?:your )?(?:package|parcel|shipment)\b
""")
# "Your Acme order #123" and no more, which heads a confirmation.
BARE_ORDER_SUBJECT = compile_pattern(
    r"^(?:your )?(?:\S+ ){0,3}order(?: of .*| ?#? ?[a-z-]*\d[\w-]*)?\W?$"
)
