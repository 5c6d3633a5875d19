from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from flipcrate.accounts.models import User
from flipcrate.api.fields import EmailAddressField, NameField, TimeZoneField
from flipcrate.api.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from flipcrate.teams.selectors import list_invitations, list_memberships
from flipcrate.teams.serializers import InvitationSerializer, MembershipSerializer


class SendCodeSerializer(CamelCaseSerializer):
    email = EmailAddressField()


class VerifyCodeSerializer(CamelCaseSerializer):
    email = EmailAddressField()
    code = serializers.RegexField(r"^[0-9]{6}$", error_messages={"invalid": "Enter all 6 digits."})
    time_zone = TimeZoneField(default="UTC")


class RefreshTokenSerializer(CamelCaseSerializer):
    refresh_token = serializers.CharField()


class TokensSerializer(RefreshTokenSerializer):
    access_token = serializers.CharField()


class RenameUserSerializer(CamelCaseSerializer):
    display_name = NameField(max_length=80)


class UserSerializer(CamelCaseModelSerializer):
    memberships = serializers.SerializerMethodField()
    invitations = serializers.SerializerMethodField()

    class Meta:
        model = User
        fields = ["id", "email", "display_name", "created_at", "memberships", "invitations"]
        read_only_fields = ["email"]

    @extend_schema_field(MembershipSerializer(many=True))
    def get_memberships(self, user: User) -> Any:
        return MembershipSerializer(list_memberships(user_id=user.id), many=True).data

    @extend_schema_field(InvitationSerializer(many=True))
    def get_invitations(self, user: User) -> Any:
        return InvitationSerializer(list_invitations(email=user.email), many=True).data


class SessionSerializer(CamelCaseSerializer):
    user = UserSerializer()
    tokens = TokensSerializer()
    is_new_user = serializers.BooleanField()
