import pytest

from flipcrate.labels.pdfs import MAX_PDF_BYTE_COUNT
from tests.client import create_client, pull_rows
from tests.factories.labels import build_pdf
from tests.factories.sales import SaleFactory
from tests.labels.api import PDF, UPS_NUMBER, attach_pdf, download_pdf, list_stored_files


def test_typed_number_becomes_an_outbound_package(owner, sale):
    attach_pdf(owner, sale, trackingNumber="1z 999 aa1 01 2345 6784")

    [package] = pull_rows(owner, "packages")
    assert (package["carrier"], package["trackingNumber"]) == ("UPS", UPS_NUMBER)


def test_attaching_keeps_the_sales_shipping_cost(owner, sale):
    attach_pdf(owner, sale)

    assert pull_rows(owner, "sales")[0]["shippingCost"] == "5.00"


def test_helper_downloads_the_uploaded_bytes(owner, helper, sale):
    label = attach_pdf(owner, sale).json()

    assert download_pdf(helper, label["id"]).content == PDF


@pytest.mark.parametrize(("is_shared", "expected"), [("true", 200), ("false", 403)])
def test_packer_opens_only_a_shared_label(owner, packer, sale, is_shared, expected):
    label = attach_pdf(owner, sale, isSharedWithPackers=is_shared).json()

    assert download_pdf(packer, label["id"]).status_code == expected


def test_sharing_can_be_withdrawn(owner, packer, sale):
    label = attach_pdf(owner, sale, isSharedWithPackers="true").json()

    create_client(owner).put(f"/labels/{label['id']}/sharing", {"isSharedWithPackers": False})

    assert download_pdf(packer, label["id"]).status_code == 403


def test_repeated_request_stores_one_label(owner, sale):
    assert attach_pdf(owner, sale).json() == attach_pdf(owner, sale).json()
    assert len(list_stored_files()) == 1


def test_sale_gets_no_second_label(owner, sale):
    attach_pdf(owner, sale)

    assert attach_pdf(owner, sale, trackingNumber="774900000011").json()["code"] == "label_exists"


def test_another_sales_number_is_rejected_and_leaves_no_file(team, owner, sale):
    attach_pdf(owner, SaleFactory(team=team))

    assert list(attach_pdf(owner, sale).json()["fields"]) == ["trackingNumber"]
    assert len(list_stored_files()) == 1


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(b"", "is empty", id="empty"),
        pytest.param(b"<html>Sign in</html>", "isn’t a PDF", id="html"),
        pytest.param(PDF[:100], "isn’t a PDF", id="truncated"),
        pytest.param(build_pdf(page_count=0), "isn’t a PDF", id="no pages"),
        pytest.param(build_pdf(password="secret"), "needs a password", id="password"),
    ],
)
def test_unusable_file_is_rejected_with_its_cause(owner, sale, content, expected):
    assert expected in attach_pdf(owner, sale, content).json()["fields"]["pdf"]


def test_encrypted_pdf_that_opens_without_a_password_is_accepted(owner, sale):
    assert attach_pdf(owner, sale, build_pdf(password="")).status_code == 201


@pytest.mark.parametrize(("excess_byte_count", "expected"), [(0, 201), (1, 413), (10**6, 413)])
def test_size_limit_is_10_mb(owner, sale, excess_byte_count, expected):
    body, trailer = PDF.split(b"startxref")
    padding = b" " * (MAX_PDF_BYTE_COUNT + excess_byte_count - len(PDF) - 1)

    response = attach_pdf(owner, sale, body + padding + b"\nstartxref" + trailer)

    assert response.status_code == expected
