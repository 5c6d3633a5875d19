from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from flipcrate.packages.models import Package
from flipcrate.packages.serializers import PackageSerializer, PackerPackageSerializer
from flipcrate.packages.services import create_package, delete_package, update_package
from flipcrate.sync.registry import ALL_ACTIONS, Access, Entity, grant_managers, register_entity
from flipcrate.teams.models import Member, Role


@register_entity
class PackageEntity(Entity[Package]):
    name = "packages"
    model = Package
    access = {
        **grant_managers(PackageSerializer, ALL_ACTIONS),
        Role.PACKER: Access(PackerPackageSerializer),
    }

    def get_queryset(self, member: Member) -> QuerySet[Package]:
        return super().get_queryset(member).prefetch_related("events", "order_links")

    def create_row(self, *, member: Member, row_id: UUID, fields: dict[str, Any]) -> None:
        create_package(team=member.team, package_id=row_id, fields=fields)

    def update_row(self, *, member: Member, row: Package, fields: dict[str, Any]) -> None:
        update_package(team=member.team, package=row, fields=fields)

    def delete_row(self, *, member: Member, row: Package) -> None:
        delete_package(team=member.team, package=row)
