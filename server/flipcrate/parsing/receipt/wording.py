"""Tells a store's own wording (headings, buttons, sentences) from text that may name a product."""

import re

from flipcrate.parsing.text import compile_pattern, split_word_list

MAX_TITLE_LENGTH = 300
WORD = re.compile(r"[^\W\d_]{2,}")
# A title without any word but template words, such as "990v6" or "New Balance 550".
MODEL_NAME = compile_pattern(r"\d{3,4}[a-z]\d?|new balance \w.*")

# A line made only of these words names no product.
TEMPLATE_WORDS = split_word_list("""
    about account additional address after again all am amount an and app applied are arrival
    arrive arrived arrives arriving at availability available back backorder backordered balance
    based be been before being below between bill billed billing business buy by cancel canceled
    cancellation cancelled card cards carrier cart change charge charged charges check click code
    complete completed confirmation confirmed contact cost coupon credit curbside customer date day
    days deal delivered delivers delivery description detail details discount discounts dispatch
    dispatched due duties ea each economy edit eligible est estimated eta exchange exchanges
    expected express fedex fee fees final for free from fulfilled get gift grand ground guarantee
    handling has have help here home id image in included includes info information invoice is it
    item items its learn left limited line list ll low manage merchandise message method money more
    my name new next no not note now number of off offer on online only options or order ordered
    orders our out package packages paid pay payment pending per pick pickup placed pm postage pre
    preorder price processing product products promo promotion purchase purchased qty quantity rate
    ready receipt received refund refunded replace return returnable returned returns review sale
    sales savings see seller service ship shipment shipped shipping ships shop sku sold soon
    standard states status stock store sub subtotal summary tax taxes the this time to today
    tomorrow total totals track tracking transit type unit united ups us usa usd usps vat via view
    visit voided was way will with within write you your
    color colour size style model pcs units
    mon monday tue tuesday wed wednesday thu thursday fri friday sat saturday sun sunday
    jan january feb february mar march apr april may jun june jul july aug august sep sept
    september oct october nov november dec december st nd rd th
""")
GREETING = r"""
    (?:hi|hey|hello|dear)\b.{0,30}[,!]$|(?:hi|dear) \w+$
    |thank(?:s| you)(?:$|[,!.]| again| for (?:your|\w+ing (?:with|at|from|us)))
"""
FULFILLMENT_NOTE = r"""
    (?:sold|shipped|fulfilled|ships|dispatched)(?: and \w+| & \w+)? (?:by|from|to|via|with)\b
    |(?:ship|shipping|delivering|delivers) to\b|get it (?:by|between)\b|final sale\b
"""
ORDER_FIELD = r"""
    (?:order|tracking|invoice|receipt|transaction|confirmation) ?(?:#|number|no\b|id\b|\S*\d)
    |(?:seller|shop|store|status|reason|note|carrier|payment(?: method)?) ?:
"""
PAYMENT_METHOD = r"""
    (?:visa|master ?card|amex|american express|discover|paypal|klarna|afterpay|affirm
    |(?:apple|google|shop) pay)\b(?:$|\W+(?:x|\d|ending|card|credit|debit))
"""
TEMPLATE_START = compile_pattern(f"{GREETING}|{FULFILLMENT_NOTE}|{ORDER_FIELD}|{PAYMENT_METHOD}")
TEMPLATE_PHRASE = compile_pattern(r"""
    \b(?:ending (?:in|with)|(?:business|working) days|money back guarantee|tracking (?:#|number))
    |[*•] ?\d{4}\b|x{4}|% off\b|@\w+\.\w|©
""")
PERSONAL_WORD = re.compile(
    r"\b(?:(?<!for )you|your(?! own)|we|our|please)\b(?!-)"
    r"|^(?:You|Your|We|Our|Please|If)(?:'\w+)? [a-z]"
)
SENTENCE_END = re.compile(r"(?:[^.]\.|[!?,])\)?$")

COLOR_AND_SIZE_WORDS = split_word_list("""
    and beige big black blue brown cream dark default gold gray green grey kids large light little
    medium men mens multi navy one orange os pink purple red reg regular shoe shoes silver size
    small tan title unisex white wide women womens yellow eu uk us xl xs xxl xxxl
""")


def list_words(text: str) -> list[str]:
    return WORD.findall(text.lower())


def is_sentence(text: str) -> bool:
    if not SENTENCE_END.search(text[-3:]) and not PERSONAL_WORD.search(text):
        return False
    words = WORD.findall(text)
    lowercase_count = sum(map(str.islower, words))
    return len(words) > 2 and 2 * lowercase_count >= len(words)


def can_be_title(text: str) -> bool:
    return len(text) <= MAX_TITLE_LENGTH and not is_template_text(text) and not is_sentence(text)


def can_be_itemized_title(text: str) -> bool:
    """Beside a quantity, a title may also read like a sentence, a question or an address."""
    is_store_wording = is_template_text(text.rstrip("?")) or PERSONAL_WORD.search(text)
    return len(text) <= MAX_TITLE_LENGTH and not is_store_wording


def is_template_text(text: str) -> bool:
    return bool(
        text.endswith((":", "?"))
        or (TEMPLATE_WORDS.issuperset(list_words(text)) and not MODEL_NAME.fullmatch(text))
        or TEMPLATE_START.match(text)
        or TEMPLATE_PHRASE.search(text)
    )


def is_variant(text: str) -> bool:
    """Return whether `text` reads like "10.5 / White/Gum" or "Men's Shoes"."""
    words = list_words(text)
    known_word_count = sum(word in COLOR_AND_SIZE_WORDS for word in words)
    starts_with_size = bool(re.match(r"(?:[\d.]{1,4}\w?|X*[SML]) /", text))
    is_color_list = bool(re.search(r"[/|,]", text)) and 2 * known_word_count >= len(words)
    return known_word_count == len(words) or starts_with_size or is_color_list
