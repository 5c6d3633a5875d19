from flipcrate.places.models import Place
from tests.factories.base import SyncedFactory


class PlaceFactory(SyncedFactory):
    label = "Home"
    address_text = "418 Alder Row, Columbus, OH 43215"
    postal_code = "43215"

    class Meta:
        model = Place
