"""The label requests, as the app sends them."""

from pathlib import Path

from django.conf import settings
from django.core.files.uploadedfile import SimpleUploadedFile

from tests.client import create_client
from tests.factories.labels import build_pdf
from tests.factories.places import PlaceFactory

UPS_NUMBER = "1Z999AA10123456784"
PDF = build_pdf()


def request_rates(member, sale, *, weight="3.5", street="92 Juniper Ct"):
    body = {
        "saleId": sale.id,
        "placeId": PlaceFactory(team=member.team).id,
        "recipient": {
            "name": "Dana Whitlock",
            "street": street,
            "city": "Portland",
            "state": "OR",
            "postalCode": "97211",
        },
        "parcel": {"weightPounds": weight, "lengthInches": 12, "widthInches": 9, "heightInches": 8},
    }
    return create_client(member).post("/labels/rates", body)


def list_rates(member, sale, **options):
    return request_rates(member, sale, **options).json()


def buy_rate(member, rate):
    return create_client(member).post("/labels/buy", {"rateToken": rate["token"]})


def attach_pdf(member, sale, content=PDF, **fields):
    body = {
        "saleId": sale.id,
        "trackingNumber": UPS_NUMBER,
        "isSharedWithPackers": "false",
        "pdf": SimpleUploadedFile("eBay label (1).pdf", content),
        **fields,
    }
    return create_client(member).post("/labels/attach", body, format="multipart")


def download_pdf(member, label_id):
    return create_client(member).get(f"/labels/{label_id}/pdf")


def list_stored_files():
    return list(Path(settings.MEDIA_ROOT).rglob("*.pdf"))
