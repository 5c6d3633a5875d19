from django.db import transaction

from dev.demo.alerts import seed_alerts
from dev.demo.expenses import seed_expenses
from dev.demo.inboxes import seed_inboxes
from dev.demo.labels import seed_labels
from dev.demo.orders import seed_order_mail, seed_orders
from dev.demo.places import seed_places
from dev.demo.sales import seed_sales
from dev.demo.team import seed_members
from dev.logins import DEMO_TIME_ZONE, OWNER_EMAIL
from flipcrate.accounts.models import User
from flipcrate.teams.models import Plan, PlanPeriod
from flipcrate.teams.services import create_team


# In one transaction, so that a running worker cannot take over a scan that a later step needs.
@transaction.atomic
def seed_demo_team() -> None:
    owner, is_new = User.objects.get_or_create(
        email=OWNER_EMAIL, defaults={"display_name": "Jordan Reyes"}
    )
    if not is_new:
        return
    team = create_team(owner=owner, time_zone=DEMO_TIME_ZONE)
    team.plan = Plan.PRO
    team.plan_period = PlanPeriod.YEAR
    team.save(update_fields=["plan", "plan_period"])

    seed_members(team=team)
    seed_places(team=team)
    seed_order_mail()
    seed_inboxes(team=team)
    seed_orders(team=team)
    seed_sales(team=team)
    seed_labels(team=team)
    seed_expenses(team=team)
    seed_alerts(team=team)
