from typing import Any
from uuid import UUID

from django.db.models import Prefetch, QuerySet

from flipcrate.inboxes.models import SourceEmail
from flipcrate.orders import services
from flipcrate.orders.models import Order, OrderEmail, OrderItem, RetailerRule
from flipcrate.orders.serializers import (
    OrderItemSerializer,
    OrderSerializer,
    RetailerRuleSerializer,
    SourceEmailSerializer,
)
from flipcrate.parsing.results import EmailKind
from flipcrate.sync.registry import ALL_ACTIONS, Action, Entity, grant_managers, register_entity
from flipcrate.teams.models import Member


@register_entity
class OrderEntity(Entity[Order]):
    name = "orders"
    model = Order
    access = grant_managers(OrderSerializer, ALL_ACTIONS)

    def create_row(self, *, member: Member, row_id: UUID, fields: dict[str, Any]) -> None:
        services.create_order(team=member.team, order_id=row_id, fields=fields)

    def update_row(self, *, member: Member, row: Order, fields: dict[str, Any]) -> None:
        services.update_order(team=member.team, order=row, fields=fields)

    def delete_row(self, *, member: Member, row: Order) -> None:
        services.delete_order(team=member.team, order=row)


@register_entity
class OrderItemEntity(Entity[OrderItem]):
    name = "orderItems"
    model = OrderItem
    access = grant_managers(OrderItemSerializer, ALL_ACTIONS)

    def create_row(self, *, member: Member, row_id: UUID, fields: dict[str, Any]) -> None:
        services.create_order_item(team=member.team, item_id=row_id, fields=fields)

    def update_row(self, *, member: Member, row: OrderItem, fields: dict[str, Any]) -> None:
        services.update_order_item(team=member.team, item=row, fields=fields)

    def delete_row(self, *, member: Member, row: OrderItem) -> None:
        services.delete_order_item(team=member.team, item=row)


@register_entity
class SourceEmailEntity(Entity[SourceEmail]):
    name = "sourceEmails"
    model = SourceEmail
    access = grant_managers(SourceEmailSerializer, (Action.UPDATE,))

    def get_queryset(self, member: Member) -> QuerySet[SourceEmail]:
        refund_links = OrderEmail.objects.filter(
            source_email__parsed_kind=EmailKind.REFUND, order__isnull=False
        ).prefetch_related("order__items")
        emails = super().get_queryset(member)
        return emails.prefetch_related(
            "order_links", Prefetch("order_links", refund_links, to_attr="refund_links")
        )

    def update_row(self, *, member: Member, row: SourceEmail, fields: dict[str, Any]) -> None:
        team = member.team
        if "review_state" in fields:
            state = fields["review_state"]
            services.set_review_state(team=team, source_email=row, review_state=state)
        if "orders" in fields:
            services.link_source_email(team=team, source_email=row, orders=fields["orders"])


@register_entity
class RetailerRuleEntity(Entity[RetailerRule]):
    name = "retailerRules"
    model = RetailerRule
    access = grant_managers(RetailerRuleSerializer, (Action.CREATE, Action.DELETE))

    def create_row(self, *, member: Member, row_id: UUID, fields: dict[str, Any]) -> None:
        services.create_retailer_rule(team=member.team, rule_id=row_id, **fields)
