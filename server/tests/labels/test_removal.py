import pytest

from flipcrate.teams.models import Plan, Team
from tests.client import create_client, get_cursor, pull_changes, push_mutation
from tests.factories.sales import SaleFactory
from tests.labels.api import attach_pdf, download_pdf, list_stored_files
from tests.order_mail import build_notice, scan_emails


@pytest.fixture
def label(owner, sale):
    return attach_pdf(owner, sale).json()


def remove_label(member, label):
    create_client(member).delete(f"/labels/{label['id']}")


def delete_sale(member, label):
    push_mutation(member, "sales", "delete", label["saleId"])


def delete_account(member, label):
    create_client(member).delete("/me")


def test_next_pull_deletes_the_label_and_its_package(owner, label):
    cursor = get_cursor(owner)

    remove_label(owner, label)

    deletions = pull_changes(owner, cursor)["deletions"]
    assert deletions == {"labels": [label["id"]], "packages": [label["packageId"]]}


def test_carrier_email_does_not_restore_a_removed_labels_package(team, owner, label):
    remove_label(owner, label)

    scan_emails(team, build_notice("in_transit", number=label["trackingNumber"]))

    assert not team.packages.exists()


def test_removed_label_can_be_attached_to_the_right_sale(team, owner, label):
    remove_label(owner, label)

    assert attach_pdf(owner, SaleFactory(team=team)).status_code == 201


@pytest.mark.parametrize("delete_row", [remove_label, delete_sale, delete_account])
def test_file_is_deleted_after_commit(owner, label, delete_row, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        delete_row(owner, label)
        assert len(list_stored_files()) == 1

    assert list_stored_files() == []


def test_label_outlasts_its_package(owner, label):
    push_mutation(owner, "packages", "delete", label["packageId"])

    assert download_pdf(owner, label["id"]).status_code == 200


def test_label_outlasts_a_downgrade(team, owner, label):
    Team.objects.filter(id=team.id).update(plan=Plan.FREE)

    assert download_pdf(owner, label["id"]).status_code == 200
