import pytest

from tests.client import get_cursor, pull_changes, push_mutation
from tests.factories.expenses import ExpenseFactory

FIELDS = {"category": "Supplies", "amount": "64.20", "date": "2026-11-18", "note": "Boîtes"}


def test_next_pull_returns_a_created_expense(owner, helper):
    cursor = get_cursor(owner)

    push_mutation(helper, "expenses", "create", **FIELDS)

    [row] = pull_changes(owner, cursor)["changes"]["expenses"]
    assert {name: row[name] for name in FIELDS} == FIELDS


def test_next_pull_returns_an_edit(owner):
    expense = ExpenseFactory(team=owner.team)
    cursor = get_cursor(owner)

    push_mutation(owner, "expenses", "update", expense.id, amount="7.50", note="")

    [row] = pull_changes(owner, cursor)["changes"]["expenses"]
    assert (row["category"], row["amount"], row["note"]) == ("Supplies", "7.50", "")


def test_next_pull_returns_a_deletion(owner):
    expense = ExpenseFactory(team=owner.team)
    cursor = get_cursor(owner)

    push_mutation(owner, "expenses", "delete", expense.id)

    assert pull_changes(owner, cursor)["deletions"]["expenses"] == [str(expense.id)]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("amount", "-0.01"),
        ("amount", "1.005"),
        ("category", " "),
        ("date", "2026-02-30"),
        ("note", "x" * 201),
    ],
)
def test_invalid_field_is_rejected_by_name(owner, name, value):
    result = push_mutation(owner, "expenses", "create", **FIELDS | {name: value})

    assert list(result["error"]["fields"]) == [name]
    assert not owner.team.expenses.exists()
