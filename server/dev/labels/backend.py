"""The development label backend.

It refuses to quote above 150 lb, and refuses to sell a UPS or FedEx label to a PO box.
"""

import re
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from dev.labels.pdf import draw_sample_label
from dev.tracking_numbers import build_tracking_number
from flipcrate.labels.backend import CreatedLabel, LabelRefusedError, Rate, Shipment
from flipcrate.money import round_to_cent

MAX_WEIGHT_POUNDS = 150
PO_BOX_PATTERN = re.compile(r"\bp\.? ?o\.? box\b", re.IGNORECASE)

# Carrier, service, base cost, cost per pound, days in transit.
SERVICES = [
    ("USPS", "Ground Advantage", "7.00", "1.20", 5),
    ("USPS", "Priority Mail", "11.05", "2.40", 3),
    ("UPS", "Ground", "10.31", "1.30", 6),
    ("FedEx", "Overnight", "41.50", "4.80", 1),
]


class FakeLabelBackend:
    def list_rates(self, shipment: Shipment) -> list[Rate]:
        weight_pounds = shipment.parcel.weight_pounds
        if weight_pounds > MAX_WEIGHT_POUNDS:
            raise LabelRefusedError(f"No carrier takes a box over {MAX_WEIGHT_POUNDS} lb.")
        return [
            Rate(
                id=f"{carrier} {service}",
                carrier=carrier,
                service=service,
                cost=round_to_cent(Decimal(base_cost) + Decimal(pound_cost) * weight_pounds),
                eta=shipment.ship_date + timedelta(days=day_count),
            )
            for carrier, service, base_cost, pound_cost, day_count in SERVICES
        ]

    def create_label(self, shipment: Shipment, rate: Rate, idempotency_key: UUID) -> CreatedLabel:
        if rate.carrier != "USPS" and PO_BOX_PATTERN.search(shipment.recipient.street):
            raise LabelRefusedError(
                f"{rate.carrier} doesn’t deliver to PO boxes. Choose a USPS rate."
            )
        tracking_number = build_tracking_number(carrier=rate.carrier, serial=idempotency_key.int)
        pdf = draw_sample_label(shipment=shipment, rate=rate, tracking_number=tracking_number)
        return CreatedLabel(tracking_number=tracking_number, pdf=pdf)
