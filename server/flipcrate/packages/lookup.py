from collections.abc import Collection
from uuid import UUID

from flipcrate.teams.models import Team


def find_package_ids(*, team: Team, tracking_numbers: Collection[str]) -> dict[str, UUID | None]:
    """Map each known number to its package's ID, or to None if the user deleted the package."""
    former_numbers = team.former_tracking_numbers.filter(tracking_number__in=tracking_numbers)
    packages = team.packages.filter(tracking_number__in=tracking_numbers).exclude(
        tracking_number=""
    )
    return {
        **dict(former_numbers.values_list("tracking_number", "package_id")),
        **dict(packages.values_list("tracking_number", "id")),
    }
