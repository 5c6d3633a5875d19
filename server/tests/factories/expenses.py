from datetime import date
from decimal import Decimal

from flipcrate.expenses.models import Expense
from tests.factories.base import SyncedFactory


class ExpenseFactory(SyncedFactory):
    category = "Supplies"
    amount = Decimal("6.00")
    date = date(2026, 11, 18)
    note = "Boxes and bubble wrap"

    class Meta:
        model = Expense
