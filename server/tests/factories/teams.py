import factory
from django.utils import timezone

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
    joined_at = factory.LazyFunction(timezone.now)

    class Meta:
        model = Member


class InvitationFactory(MemberFactory):
    user = None
    invited_email = factory.Sequence(lambda index: f"invitee{index}@example.com")
    status = MemberStatus.INVITED
    joined_at = None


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
