from flipcrate.expenses.models import Expense
from flipcrate.sync.serializers import SyncedSerializer


class ExpenseSerializer(SyncedSerializer):
    class Meta:
        model = Expense
        fields = ["id", "category", "amount", "date", "note", "created_at"]
