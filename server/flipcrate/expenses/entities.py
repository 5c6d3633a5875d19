from flipcrate.expenses.models import Expense
from flipcrate.expenses.serializers import ExpenseSerializer
from flipcrate.sync.registry import ALL_ACTIONS, Entity, grant_managers, register_entity


@register_entity
class ExpenseEntity(Entity[Expense]):
    name = "expenses"
    model = Expense
    access = grant_managers(ExpenseSerializer, ALL_ACTIONS)
