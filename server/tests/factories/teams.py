import factory

from flipcrate.accounts.models import User
from flipcrate.teams.models import Member, MemberStatus, Plan, Role, Team
from tests.factories.base import SyncedFactory


class UserFactory(factory.django.DjangoModelFactory):
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = "Jordan Reyes"

    class Meta:
        model = User


class MemberFactory(SyncedFactory):
    user = factory.SubFactory(UserFactory)
    invited_email = factory.SelfAttribute("user.email")
    role = Role.HELPER
    status = MemberStatus.ACTIVE

    class Meta:
        model = Member


class TeamFactory(factory.django.DjangoModelFactory):
    owner = factory.SubFactory(UserFactory)
    name = "Reyes Resale"
    plan = Plan.BUSINESS
    time_zone = "America/New_York"
    owner_member = factory.RelatedFactory(
        MemberFactory, "team", user=factory.SelfAttribute("team.owner"), role=Role.OWNER
    )

    class Meta:
        model = Team
        skip_postgeneration_save = True
