import factory

from flipcrate.packages.models import Package
from tests.factories.base import SyncedFactory


class PackageFactory(SyncedFactory):
    carrier = "UPS"
    tracking_number = factory.Sequence(lambda index: f"1Z84F2W903{index:08d}")
    status = "in_transit"
    is_manual = True

    class Meta:
        model = Package
