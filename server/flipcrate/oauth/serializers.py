from rest_framework import serializers

from flipcrate.accounts.serializers import SessionSerializer, VerifyCodeSerializer
from flipcrate.api.fields import TimeZoneField
from flipcrate.api.serializers import CamelCaseSerializer
from flipcrate.oauth.models import OAuthProvider


class StartFlowSerializer(CamelCaseSerializer):
    provider = serializers.ChoiceField(OAuthProvider.choices)


class StartInboxFlowSerializer(StartFlowSerializer):
    inbox_id = serializers.UUIDField(required=False, help_text="The inbox to reconnect.")


class StartedFlowSerializer(CamelCaseSerializer):
    authorization_url = serializers.CharField()
    flow_secret = serializers.CharField()


class CallbackSerializer(serializers.Serializer):
    state = serializers.CharField()
    code = serializers.CharField(default="")
    error = serializers.CharField(default="")


class CompleteFlowSerializer(CamelCaseSerializer):
    flow_secret = serializers.CharField()
    return_code = serializers.CharField()


class CompleteSignInSerializer(CompleteFlowSerializer):
    time_zone = TimeZoneField(default="UTC")


class PendingIdentitySerializer(CamelCaseSerializer):
    identity_token = serializers.CharField()
    email = serializers.CharField()


class SignInResultSerializer(CamelCaseSerializer):
    session = SessionSerializer(allow_null=True)
    pending_identity = PendingIdentitySerializer(allow_null=True)


class VerifyIdentitySerializer(VerifyCodeSerializer):
    identity_token = serializers.CharField()
