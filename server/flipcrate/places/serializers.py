from flipcrate.places.models import Place
from flipcrate.sync.serializers import SyncedSerializer


class PlaceSerializer(SyncedSerializer):
    class Meta:
        model = Place
        fields = ["id", "label", "address_text", "postal_code"]
