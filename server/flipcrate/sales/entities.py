from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from flipcrate.sales.models import FeeRule, Refund, Sale
from flipcrate.sales.refunds import create_refund, delete_refund, update_refund
from flipcrate.sales.serializers import (
    FeeRuleSerializer,
    PackerSaleSerializer,
    RefundSerializer,
    SaleSerializer,
)
from flipcrate.sales.services import create_sale, update_sale
from flipcrate.sync.registry import (
    ALL_ACTIONS,
    Access,
    Action,
    Entity,
    grant_managers,
    register_entity,
)
from flipcrate.teams.models import Member, Role


@register_entity
class SaleEntity(Entity[Sale]):
    name = "sales"
    model = Sale
    access = {
        **grant_managers(SaleSerializer, ALL_ACTIONS),
        Role.PACKER: Access(PackerSaleSerializer, (Action.UPDATE,)),
    }

    def get_queryset(self, member: Member) -> QuerySet[Sale]:
        sales = super().get_queryset(member)
        return sales.select_related("inventory_item").prefetch_related("allocations")

    def create_row(self, *, member: Member, row_id: UUID, fields: dict[str, Any]) -> None:
        create_sale(team=member.team, sale_id=row_id, fields=fields)

    def update_row(self, *, member: Member, row: Sale, fields: dict[str, Any]) -> None:
        update_sale(sale=row, fields=fields)


@register_entity
class RefundEntity(Entity[Refund]):
    name = "refunds"
    model = Refund
    access = grant_managers(RefundSerializer, ALL_ACTIONS)

    def get_queryset(self, member: Member) -> QuerySet[Refund]:
        return super().get_queryset(member).prefetch_related("restocks")

    def create_row(self, *, member: Member, row_id: UUID, fields: dict[str, Any]) -> None:
        create_refund(team=member.team, refund_id=row_id, fields=fields)

    def update_row(self, *, member: Member, row: Refund, fields: dict[str, Any]) -> None:
        update_refund(refund=row, fields=fields)

    def delete_row(self, *, member: Member, row: Refund) -> None:
        delete_refund(refund=row)


@register_entity
class FeeRuleEntity(Entity[FeeRule]):
    name = "feeRules"
    model = FeeRule
    access = grant_managers(FeeRuleSerializer, ALL_ACTIONS)

    def create_row(self, *, member: Member, row_id: UUID, fields: dict[str, Any]) -> None:
        # Two offline phones may each create a platform's rule. The last write wins.
        member.team.fee_rules.filter(platform=fields["platform"]).delete()
        super().create_row(member=member, row_id=row_id, fields=fields)
