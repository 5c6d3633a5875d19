from datetime import date

from flipcrate.alerts.models import AlertKind
from flipcrate.sync.transactions import lock_team
from tests.factories.expenses import ExpenseFactory
from tests.factories.labels import LabelFactory
from tests.factories.orders import RetailerRuleFactory
from tests.factories.places import PlaceFactory
from tests.factories.sales import SaleFactory
from tests.factories.teams import InvitationFactory
from tests.order_mail import BUNDLE, build_confirmation, build_shipping, scan_emails

DAY = date(2026, 11, 19)


def create_row_per_entity(team):
    """Give `team` a row of every synced entity, and return those rows by entity name."""
    source_email, _ = scan_emails(team, build_confirmation(BUNDLE), build_shipping())
    order, package, lot = team.orders.get(), team.packages.get(), team.inventory_items.get()
    sale = SaleFactory(team=team, inventory_item=lot)
    with lock_team(team.id):
        return {
            "alertPreferences": team.members.get(user=team.owner),
            "alerts": team.alerts.create(kind=AlertKind.CANCELLATION, event_key="1", order=order),
            "expenses": ExpenseFactory(team=team),
            "feeRules": team.fee_rules.create(platform="eBay", basis_points=1325, fixed_amount=1),
            "inboxes": team.inboxes.get(),
            "inventoryAdjustments": lot.adjustments.create(
                team=team, kind="return", quantity=1, adjusted_on=DAY, recovered_amount=20
            ),
            "inventoryItems": lot,
            "labels": LabelFactory(team=team, sale=sale),
            "members": InvitationFactory(team=team),
            "orderItems": order.items.get(),
            "orders": order,
            "packages": package,
            "places": PlaceFactory(team=team),
            "productMerges": team.product_merges.create(source_key="etb", target_key="bundle"),
            "refunds": sale.refunds.create(team=team, amount=5, returned_fees=1, refunded_on=DAY),
            "reminders": team.reminders.create(package=package),
            "retailerRules": RetailerRuleFactory(team=team),
            "sales": sale,
            "sourceEmails": source_email,
        }
