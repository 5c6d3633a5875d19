from flipcrate.places.models import Place
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Team

HOME_ADDRESS = "418 Alder Row, Columbus, OH 43215"
STORAGE_ADDRESS = "60 Depot Ln, Dublin, OH 43017"


def seed_places(*, team: Team) -> None:
    with lock_team(team.id):
        Place.objects.create(
            team=team, label="Home", address_text=HOME_ADDRESS, postal_code="43215"
        )
        Place.objects.create(
            team=team, label="Storage unit", address_text=STORAGE_ADDRESS, postal_code="43017"
        )
