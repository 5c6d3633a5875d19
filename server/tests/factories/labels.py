from decimal import Decimal
from io import BytesIO

import factory
from pypdf import PdfWriter

from flipcrate.labels.models import Label, LabelSource
from tests.factories.base import SyncedFactory
from tests.factories.sales import SaleFactory


def build_pdf(*, page_count=1, password=None):
    writer = PdfWriter()
    for _ in range(page_count):
        writer.add_blank_page(288, 432)
    if password is not None:
        writer.encrypt(user_password=password, owner_password="owner", algorithm="AES-128")
    stream = BytesIO()
    writer.write(stream)
    return stream.getvalue()


class LabelFactory(SyncedFactory):
    sale = factory.SubFactory(SaleFactory, team=factory.SelfAttribute("..team"))
    source = LabelSource.BOUGHT
    carrier = "USPS"
    service = "Ground Advantage"
    tracking_number = "9400111899223400000017"
    cost = Decimal("11.20")
    pdf = factory.django.FileField(data=build_pdf(), filename="label.pdf")
    is_shared_with_packers = True

    class Meta:
        model = Label
