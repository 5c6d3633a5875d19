from tests.client import get_cursor, pull_changes, pull_rows, push_mutation
from tests.factories.packages import PackageFactory
from tests.order_mail import (
    apply_change,
    build_confirmation,
    build_delivery,
    build_shipping,
    create_inbox,
    scan_emails,
)


def build_pickup_notice(day=1):
    return build_shipping(day=day, numbers=(), status="out_for_delivery", is_store_pickup=True)


def create_reminder(member, package, **fields):
    return apply_change(member, "reminders", "create", packageId=str(package.id), **fields)


def pull_states(member):
    return [(row["remindAt"], row["done"]) for row in pull_rows(member, "reminders")]


def test_reminder_reaches_the_other_managers(owner, helper):
    create_reminder(owner, PackageFactory(team=owner.team), remindAt="2026-11-19T23:00:00Z")

    assert pull_states(helper) == [("2026-11-19T23:00:00Z", False)]


def test_new_reminder_replaces_the_packages_former_one(owner, helper):
    package = PackageFactory(team=owner.team)
    create_reminder(owner, package)

    reminder = create_reminder(helper, package)

    assert pull_rows(owner, "reminders") == [reminder]


def test_deleting_the_package_deletes_its_reminder(owner):
    package = PackageFactory(team=owner.team)
    reminder = create_reminder(owner, package)
    cursor = get_cursor(owner)

    apply_change(owner, "packages", "delete", package.id)

    assert pull_changes(owner, cursor)["deletions"]["reminders"] == [reminder["id"]]


def test_packer_cannot_set_a_reminder(packer):
    package = PackageFactory(team=packer.team)

    result = push_mutation(packer, "reminders", "create", packageId=str(package.id))

    assert result["status"] == "rejected"


def test_ready_store_pickup_gets_a_default_reminder(owner):
    scan_emails(owner.team, build_confirmation(), build_pickup_notice())

    assert pull_states(owner) == [(None, False)]


def test_collecting_a_store_pickup_finishes_its_reminder(owner):
    scan_emails(owner.team, build_confirmation(), build_pickup_notice())

    scan_emails(owner.team, build_delivery(is_store_pickup=True))

    assert pull_states(owner) == [(None, True)]


def test_repeated_pickup_notice_does_not_restore_a_deleted_reminder(owner):
    scan_emails(owner.team, build_confirmation(), build_pickup_notice())
    apply_change(owner, "reminders", "delete", owner.team.reminders.get().id)

    scan_emails(owner.team, build_pickup_notice(day=2))

    assert pull_states(owner) == []


def test_pickup_notice_from_before_the_link_sets_no_reminder(owner):
    inbox = create_inbox(owner.team, linked_on_day=5)

    scan_emails(owner.team, build_confirmation(), build_pickup_notice(), inbox=inbox)

    assert pull_states(owner) == []
