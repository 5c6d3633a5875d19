import pytest

from tests.parsing.messages import describe_items, parse_order

SUMMARY = "Subtotal | $80.00\nTotal | $80.00"


@pytest.mark.parametrize(
    "row", ["{}<br>Qty: 2 | $40.00", "{} × 2 | $40.00", "{}<br>Size: 9 | 2 | $20.00 | $40.00"]
)
@pytest.mark.parametrize(
    "title",
    [
        "Charge 6",
        "Gift Card",
        "Total Wireless phone",
        "Gift Card Holder",
        "Discover Card Holder",
        "Shipping Boxes 25-pack",
        "The Order 1886",
        "Size Up Hoodie",
        "Pokémon TCG: Special Edition: Tin",
        "Game Boy Color: Atomic Purple",
    ],
)
def test_title_with_receipt_words_is_read_beside_another_item(title, row):
    order = parse_order(f"{row.format('Desk Lamp')}\n{row.format(title)}\n{SUMMARY}")

    assert describe_items(order.items) == [("Desk Lamp", 2, "20.00"), (title, 2, "20.00")]
    assert not order.needs_review


@pytest.mark.parametrize("row", ["Home | Qty: 2 | $40.00", "Promo Card | $40.00"])
def test_unrecognized_line_does_not_turn_a_line_total_into_a_unit_price(row):
    order = parse_order(f"Desk Lamp | Qty: 2 | $40.00\n{row}\n{SUMMARY}")

    assert describe_items(order.items) == [("Desk Lamp", 2, None)]
    assert order.needs_review


def test_unrecognized_line_is_not_read_as_unprinted_tax():
    assert parse_order("Home | $5.00\nDesk Lamp | Qty: 1 | $80.00\nTotal | $85.00").needs_review


@pytest.mark.parametrize("label", ["Total quantity", "Standard shipping", "Arrives March 5"])
def test_label_or_status_beside_a_quantity_is_no_title(label):
    order = parse_order(f"Desk Lamp | 2 | $40.00\n{label} | 2 | $40.00", subject="Order shipped")

    assert [item.title for item in order.items] == ["Desk Lamp"]


@pytest.mark.parametrize(
    ("fields", "expected_variant"),
    [(" Color: Moss Size: 9", "Moss / 9"), (", Color: Moss", "Moss"), (" Style: TR-1042", "")],
)
def test_fields_on_the_title_line_are_split_from_it(fields, expected_variant):
    [item] = parse_order(f"Trail Runner{fields} | Qty: 1").items

    assert (item.title, item.variant) == ("Trail Runner", expected_variant)


@pytest.mark.parametrize("title", ["3 of a Kind Dice Game", "Toploaders x25", "Socket Set 10 pcs"])
def test_quantity_column_overrides_a_count_in_the_title(title):
    order = parse_order(f"{title} | 2 | $40.00 | $80.00\n{SUMMARY}")

    assert describe_items(order.items) == [(title, 2, "40.00")]
