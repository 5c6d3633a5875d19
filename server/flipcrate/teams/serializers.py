from flipcrate.api.serializers import CamelCaseModelSerializer
from flipcrate.teams.models import Member, Team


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


class MembershipSerializer(CamelCaseModelSerializer):
    team = TeamSerializer(read_only=True)

    class Meta:
        model = Member
        fields = ["id", "role", "team"]
        read_only_fields = fields
