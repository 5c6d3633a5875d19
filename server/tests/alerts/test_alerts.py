from dataclasses import replace

import pytest

from flipcrate.alerts.models import AlertKind
from flipcrate.alerts.services import create_alert
from flipcrate.sync.transactions import lock_team
from tests.client import get_cursor, pull_changes, pull_rows, push_mutation
from tests.factories.inboxes import InboxFactory
from tests.factories.places import PlaceFactory
from tests.order_mail import (
    BUNDLE,
    ETB,
    apply_change,
    build_cancellation,
    build_confirmation,
    build_delivery,
    build_notice,
    build_shipping,
    scan_emails,
)


def pull_texts(member):
    return [(row["title"], row["body"]) for row in pull_rows(member, "alerts")]


def cancel_order(team):
    scan_emails(team, build_confirmation(), build_cancellation())
    return team.alerts.get()


def revoke_inbox(inbox):
    with lock_team(inbox.team_id):
        create_alert(team=inbox.team, kind=AlertKind.INBOX_REVOKED, event_key="1", inbox=inbox)


def test_cancellation_names_the_retailer_number_and_item(owner):
    cancel_order(owner.team)

    assert pull_texts(owner) == [("Order canceled", "Target …8827 · Prismatic Evolutions ETB")]


def test_partial_cancellation_names_the_canceled_item(owner):
    scan_emails(owner.team, build_confirmation(ETB, BUNDLE), build_cancellation(BUNDLE))

    assert pull_texts(owner) == [("Order partly canceled", "Target …8827 · 151 Booster Bundle")]


def test_text_survives_an_edit_of_the_order(owner):
    alert = cancel_order(owner.team)

    apply_change(owner, "orders", "update", alert.order_id, retailer="Nike", status="confirmed")

    assert pull_texts(owner) == [("Order canceled", "Target …8827 · Prismatic Evolutions ETB")]


def test_text_omits_an_amount_in_the_item_title(owner):
    item = replace(ETB, title="Apple $100 Gift Card")

    scan_emails(owner.team, build_confirmation(item), build_cancellation())

    assert pull_texts(owner) == [("Order canceled", "Target …8827 · Apple Gift Card")]


@pytest.mark.parametrize(
    ("label", "expected_title"),
    [("Unit 12", "Delivered to Unit 12"), ("418 Alder Row", "Delivered to your place")],
)
def test_delivery_names_the_place_unless_its_label_is_a_street(owner, label, expected_title):
    PlaceFactory(team=owner.team, label=label)

    scan_emails(owner.team, build_confirmation(), build_delivery())

    assert pull_texts(owner) == [(expected_title, "Target · Prismatic Evolutions ETB")]


def test_exception_names_an_item_of_that_package(owner):
    scan_emails(
        owner.team, build_confirmation(ETB, BUNDLE), build_shipping(BUNDLE, status="exception")
    )

    assert pull_texts(owner) == [("Delivery problem", "Target · 151 Booster Bundle")]


def test_package_without_an_order_is_named_by_its_number(owner):
    scan_emails(owner.team, build_notice("exception"))

    assert pull_texts(owner) == [("Delivery problem", "UPS …4821")]


def test_repeated_event_raises_one_alert(owner):
    inbox = InboxFactory(team=owner.team, provider="yahoo", address="backup@example.com")

    revoke_inbox(inbox)
    revoke_inbox(inbox)

    assert pull_texts(owner) == [("Reconnect Yahoo", "backup@example.com")]


def test_helper_is_not_asked_to_reconnect_an_inbox(helper):
    revoke_inbox(InboxFactory(team=helper.team))

    assert pull_texts(helper) == []


def test_packer_pulls_no_alert_or_preference(packer):
    cancel_order(packer.team)

    assert not {"alerts", "alertPreferences"} & set(pull_changes(packer)["changes"])


def test_reading_an_alert_leaves_it_unread_for_others(owner, helper):
    alert = cancel_order(owner.team)

    apply_change(owner, "alerts", "update", alert.id, isRead=True)

    assert [pull_rows(member, "alerts")[0]["isRead"] for member in (owner, helper)] == [True, False]


def test_member_pulls_only_their_own_preferences(owner, helper):
    apply_change(owner, "alertPreferences", "update", owner.id, hasEmailCopy=True)

    assert pull_rows(helper, "alertPreferences") == [
        {
            "id": str(helper.id),
            "mutedKinds": [],
            "hasPickupReminders": True,
            "hasEmailCopy": False,
            "readUntil": None,
        }
    ]


def test_preference_change_reaches_the_next_pull(owner):
    cursor = get_cursor(owner)

    apply_change(owner, "alertPreferences", "update", owner.id, mutedKinds=["delivery"])

    [row] = pull_changes(owner, cursor)["changes"]["alertPreferences"]
    assert row["mutedKinds"] == ["delivery"]


def test_another_members_preferences_cannot_be_changed(owner, helper):
    result = push_mutation(helper, "alertPreferences", "update", owner.id, hasEmailCopy=True)

    assert result["error"]["code"] == "not_found"
