"""Deletes orders together with the rows that exist only for them."""

from django.db.models import Exists, OuterRef, QuerySet

from flipcrate.orders.detached_lots import detach_lots
from flipcrate.orders.models import Order, OrderEmail
from flipcrate.packages.timeline import refresh_packages
from flipcrate.parsing.results import EmailKind
from flipcrate.teams.models import Team


def filter_orders_without_emails(orders: QuerySet[Order]) -> QuerySet[Order]:
    """Return the `orders` that came from emails and have none left that could create them."""
    links = OrderEmail.objects.filter(order=OuterRef("id")).exclude(
        source_email__parsed_kind=EmailKind.REFUND
    )
    return orders.filter(~Exists(links), is_manual=False)


def delete_orders(*, team: Team, orders: QuerySet[Order]) -> None:
    """Delete `orders` so that later emails may create them again. Lots with sales remain."""
    package_ids = set(team.packages.filter(orders__in=orders).values_list("id", flat=True))
    detach_lots(orders)
    orders.delete()
    refresh_packages(team=team, package_ids=package_ids)
