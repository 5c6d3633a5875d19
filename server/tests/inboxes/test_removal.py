"""Removing an inbox that is larger than one batch. No task runs until a test calls it."""

import pytest

from flipcrate.inboxes import removal
from flipcrate.inboxes.credentials import decrypt_secret
from flipcrate.inboxes.tasks import purge_removed_inboxes
from tests.client import create_client, pull_rows
from tests.factories.sales import SaleFactory
from tests.mail import (
    add_fake_messages,
    build_messages,
    link_account,
    list_order_indexes,
    scan_inbox,
)
from tests.order_mail import (
    BUNDLE,
    ETB,
    build_confirmation,
    build_notice,
    build_shipping,
    list_lots,
    scan_emails,
    unlink_inbox,
)


@pytest.fixture(autouse=True)
def lower_batch_size(monkeypatch):
    monkeypatch.setattr(removal, "BATCH_SIZE", 1)


@pytest.fixture
def inbox(team):
    add_fake_messages(*build_messages(3))
    return scan_inbox(link_account(team))


def test_request_deletes_only_one_batch(team, inbox):
    unlink_inbox(inbox)

    assert team.orders.count() == 2


def test_inbox_leaves_the_phones_before_the_purge(owner, inbox):
    unlink_inbox(inbox)

    assert pull_rows(owner, "inboxes") == []


def test_secret_is_erased_before_the_purge(team, inbox):
    unlink_inbox(inbox)

    assert decrypt_secret(team.credentials.get().ciphertext) == ""


def test_removed_inbox_cannot_be_resumed(owner, inbox):
    unlink_inbox(inbox)

    assert create_client(owner).post(f"/inboxes/{inbox.id}/resume").status_code == 404


@pytest.mark.parametrize(("delete_orders", "expected_count"), [(True, 0), (False, 3)])
def test_queued_task_finishes_the_removal(
    team, inbox, django_capture_on_commit_callbacks, delete_orders, expected_count
):
    with django_capture_on_commit_callbacks(execute=True):
        unlink_inbox(inbox, delete_orders=delete_orders)

    assert (team.inboxes.count(), team.credentials.count()) == (0, 0)
    assert team.orders.count() == team.source_emails.count() == expected_count


@pytest.mark.parametrize("delete_orders", [True, False])
def test_linking_again_before_the_purge_loses_and_doubles_nothing(team, inbox, delete_orders):
    unlink_inbox(inbox, delete_orders=delete_orders)

    scan_inbox(link_account(team))
    purge_removed_inboxes()

    assert (list_order_indexes(team), team.source_emails.count()) == ([0, 1, 2], 3)


def test_sold_lot_is_unchanged_by_the_batches(team):
    scan_emails(team, build_notice("delivered"), build_shipping(), build_confirmation(ETB, BUNDLE))
    SaleFactory(team=team, inventory_item=team.inventory_items.get(title=ETB.title))

    unlink_inbox(team.inboxes.get())
    purge_removed_inboxes()

    assert list_lots(team) == [(ETB.title, 2, "in_stock")]
