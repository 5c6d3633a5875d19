import pytest

from tests.parsing.messages import describe_items, parse_order


@pytest.mark.parametrize(("subtotal", "expected_price"), [("80.00", "40.00"), ("40.00", "20.00")])
def test_subtotal_tells_unit_price_from_line_total(subtotal, expected_price):
    order = parse_order(f"Desk Lamp | Qty: 2 | $40.00\nSubtotal | ${subtotal}\nTotal | ${subtotal}")

    assert describe_items(order.items) == [("Desk Lamp", 2, expected_price)]
    assert not order.needs_review


def test_lines_that_disagree_with_subtotal_keep_only_certain_prices():
    order = parse_order("""
        Desk Lamp | Qty: 2 | $40.00
        Oak Tray | Qty: 1 | $15.00
        Subtotal | $70.00
        Total | $70.00
    """)

    assert describe_items(order.items) == [("Desk Lamp", 2, None), ("Oak Tray", 1, "15.00")]
    assert order.needs_review


def test_order_without_lines_needs_review():
    assert parse_order("Order total | $70.00").needs_review


def test_total_with_unprinted_tax_confirms_unit_price():
    order = parse_order("Desk Lamp | Quantity: 2 | $20.00\nTotal | $43.20")

    assert describe_items(order.items) == [("Desk Lamp", 2, "20.00")]


@pytest.mark.parametrize(
    "price",
    [
        "<s>$30.00</s> $19.99",
        "$30.00 $19.99",
        "$19.99<br>Reg $30.00<br>Save $10.01",
        "<sup>$</sup>19<sup>99</sup>",
        "USD 19.99",
        "19,99 €",
    ],
)
def test_price_formats(price):
    order = parse_order(f"Desk Lamp | Qty: 1 | {price}\nSubtotal | $19.99\nTotal | $19.99")

    assert describe_items(order.items) == [("Desk Lamp", 1, "19.99")]


@pytest.mark.parametrize(
    "title",
    [
        "Total War: Warhammer III",
        "Nintendo eShop $50 Gift Card",
        "Shipping Boxes 12 x 12",
        "King Size Sheets",
        "Thank You for Smoking (Blu-ray)",
        "990v6",
        "New Balance 550",
        "Guess Who?",
        "4TB Portable Hard Drive",
        "Just for You Gift Basket",
        "Water bottle with straw, 12 oz.",
    ],
)
def test_title_that_resembles_template_text(title):
    order = parse_order(f"{title} | Qty: 1 | $9.00\nSubtotal | $9.00\nTotal | $9.00")

    assert describe_items(order.items) == [(title, 1, "9.00")]


@pytest.mark.parametrize("remark", ["Free shipping", "Delivery by Mar 5", "Includes $4.00 savings"])
def test_remark_before_the_price_is_no_charge(remark):
    order = parse_order(f"Desk Lamp<br>Qty: 2<br>{remark} | $40.00\nTotal | $40.00")

    assert describe_items(order.items) == [("Desk Lamp", 2, "20.00")]


def test_arithmetic_discards_recommendation_without_heading():
    order = parse_order("Desk Lamp | $20.00\nOak Tray | $15.00\nSubtotal | $20.00\nTotal | $20.00")

    assert describe_items(order.items) == [("Desk Lamp", 1, "20.00")]


def test_repeated_title_keeps_each_variant_and_sku():
    order = parse_order("""
        Trail Runner<br>SKU: TR-9<br>Color: Moss<br>Size: 9 | Qty: 1 | $50.00
        Trail Runner<br>SKU: TR-10<br>Color: Moss<br>Size: 10 | Qty: 1 | $50.00
    """)

    assert [(item.variant, item.sku) for item in order.items] == [
        ("Moss / 9", "TR-9"),
        ("Moss / 10", "TR-10"),
    ]


@pytest.mark.parametrize("price_cell", [" | $100.00", ""])
@pytest.mark.parametrize("variant", ["9", "Moss / 10.5", "Sea Glass"])
def test_unlabelled_variant_is_read_with_or_without_prices(variant, price_cell):
    row = f"<table><tr><td><b>Trail Runner × 2</b><br>{variant}{price_cell}</td></tr></table>"

    order = parse_order(f"{row}\n{row}")

    assert [(item.title, item.variant) for item in order.items] == [("Trail Runner", variant)] * 2


def test_image_completes_truncated_title():
    order = parse_order('<img alt="Walnut Desk Lamp with Dimmer"> | Walnut Desk La...<br>Qty: 1')

    assert order.items[0].title == "Walnut Desk Lamp with Dimmer"


def test_free_gift_costs_nothing():
    order = parse_order("Desk Lamp | Qty: 1 | $20.00\nTote Bag | Qty: 1 | Free\nTotal | $20.00")

    assert [item.unit_price for item in order.items] == [20, 0]


@pytest.mark.parametrize(
    "quantity", ["Units: 2", "Quantity - 2", "Qty purchased: 2", "X 2", "2x", "(2) @ $20.00"]
)
def test_quantity_formats(quantity):
    order = parse_order(f"Desk Lamp<br>{quantity} | $40.00\nTotal | $40.00")

    assert describe_items(order.items) == [("Desk Lamp", 2, "20.00")]


def test_labelled_quantity_overrides_lot_size_in_title():
    order = parse_order("Toploaders x25<br>Qty: 2 | $10.00\nTotal | $10.00")

    assert describe_items(order.items) == [("Toploaders x25", 2, "5.00")]


def test_menu_entry_is_no_recommendation_heading():
    order = parse_order("Best sellers\nOrder date: March 3\nDesk Lamp | $20.00\nTotal | $20.00")

    assert describe_items(order.items) == [("Desk Lamp", 1, "20.00")]


def test_unlabelled_sku_is_no_title():
    order = parse_order("Desk Lamp | $40.00\nDL1234567<br>Qty: 2 | $20.00\nTotal | $40.00")

    assert describe_items(order.items) == [("Desk Lamp", 2, "20.00")]


@pytest.mark.parametrize(
    ("subject", "expected_price"), [("Order confirmed", "90.00"), ("Order shipped", None)]
)
def test_subtotal_prices_the_single_item_of_a_confirmation(subject, expected_price):
    rows = "Trail Runner<br>Qty: 1\nSubtotal | $90.00\nTotal | $90.00"

    order = parse_order(rows, subject=subject)

    assert describe_items(order.items) == [("Trail Runner", 1, expected_price)]


@pytest.mark.parametrize("quantity", ["2 pcs", "2 units", "2 ea"])
@pytest.mark.parametrize(
    "row",
    [
        "Desk Lamp | {} | $40.00",
        "{} | Desk Lamp | $40.00",
        "Desk Lamp<br>{} | $40.00",
        "Desk Lamp<br>Qty: {} | $40.00",
        "Desk Lamp {} @ $20.00",
        "Desk Lamp {} $20.00 $40.00",
    ],
)
def test_quantity_with_a_unit(row, quantity):
    order = parse_order(f"{row.format(quantity)}\nTotal | $40.00")

    assert describe_items(order.items) == [("Desk Lamp", 2, "20.00")]


@pytest.mark.parametrize("quantity", ["Qty: 2", "2"])
def test_pack_size_is_no_quantity(quantity):
    order = parse_order(f"Matte Sleeves<br>50 pcs | {quantity} | $40.00\nTotal | $40.00")

    assert describe_items(order.items) == [("Matte Sleeves", 2, "20.00")]


def test_count_that_may_be_a_pack_size_needs_review():
    order = parse_order("Matte Sleeves<br>50 pcs | $10.00\nTotal | $10.00")

    assert (order.items[0].unit_price, order.needs_review) == (None, True)


def test_pack_size_column_is_no_quantity():
    order = parse_order("Matte Sleeves | 2 | 100 pcs | $10.00\nTotal | $10.00")

    assert describe_items(order.items) == [("Matte Sleeves", 2, "5.00")]


def test_savings_equal_to_the_unit_price_are_no_missing_line():
    assert not parse_order(
        "Desk Lamp | Qty: 2 | $20.00<br>Save $20.00\nTotal | $40.00"
    ).needs_review
