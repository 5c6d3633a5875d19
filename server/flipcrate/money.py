from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from django.core.validators import MinValueValidator

CENT = Decimal("0.01")

# Options of every DecimalField that holds money.
AMOUNT_OPTIONS: dict[str, Any] = {
    "max_digits": 12,
    "decimal_places": 2,
    "validators": [MinValueValidator(Decimal(0))],
}


def round_to_cent(amount: Decimal) -> Decimal:
    return amount.quantize(CENT, rounding=ROUND_HALF_UP)
