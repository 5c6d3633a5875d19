from rest_framework import serializers

from flipcrate.api.fields import CurrencyField, EmailAddressField, NameField, TimeZoneField
from flipcrate.api.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from flipcrate.teams.models import Member, Role, Team
from flipcrate.teams.seats import is_over_seat_limit


class TeamSerializer(CamelCaseModelSerializer):
    class Meta:
        model = Team
        fields = [
            "id",
            "owner",
            "name",
            "plan",
            "plan_period",
            "plan_expires_at",
            "currency",
            "time_zone",
        ]
        read_only_fields = fields


class SeatSerializer(CamelCaseModelSerializer):
    is_over_seat_limit = serializers.SerializerMethodField("get_is_over_seat_limit")

    def get_is_over_seat_limit(self, member: Member) -> bool:
        return is_over_seat_limit(member)


class MembershipSerializer(SeatSerializer):
    """A member as their own user sees it."""

    team = TeamSerializer(read_only=True)

    class Meta:
        model = Member
        fields = ["id", "role", "is_over_seat_limit", "team"]
        read_only_fields = fields


class MemberSerializer(SeatSerializer):
    """A member or an invitation as the team's owner sees it."""

    display_name = serializers.CharField(source="user.display_name", default="", read_only=True)

    class Meta:
        model = Member
        fields = [
            "id",
            "user",
            "display_name",
            "invited_email",
            "role",
            "status",
            "created_at",
            "is_over_seat_limit",
        ]
        read_only_fields = fields


class InvitationSerializer(CamelCaseModelSerializer):
    """An invitation as its recipient sees it."""

    team_name = serializers.CharField(source="team.name", read_only=True)
    owner_name = serializers.CharField(source="team.owner.display_name", read_only=True)
    owner_email = serializers.EmailField(source="team.owner.email", read_only=True)

    class Meta:
        model = Member
        fields = ["id", "role", "team", "team_name", "owner_name", "owner_email"]
        read_only_fields = fields


class CreateTeamSerializer(CamelCaseSerializer):
    time_zone = TimeZoneField()


class UpdateTeamSerializer(CreateTeamSerializer):
    name = NameField(max_length=100)
    currency = CurrencyField()


class ChangeRoleSerializer(CamelCaseSerializer):
    role = serializers.ChoiceField([Role.HELPER.value, Role.PACKER.value])


class InviteMemberSerializer(ChangeRoleSerializer):
    email = EmailAddressField()


class VerifyReceiptSerializer(CamelCaseSerializer):
    receipt = serializers.CharField(max_length=100_000)
