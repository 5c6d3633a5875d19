from flipcrate.places.models import Place
from flipcrate.places.serializers import PlaceSerializer
from flipcrate.sync.registry import ALL_ACTIONS, Entity, grant_managers, register_entity


@register_entity
class PlaceEntity(Entity[Place]):
    name = "places"
    model = Place
    access = grant_managers(PlaceSerializer, ALL_ACTIONS)
