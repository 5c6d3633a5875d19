from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from flipcrate.api.serializers import CamelCaseSerializer
from flipcrate.api.views import PublicView


class CapabilitiesSerializer(CamelCaseSerializer):
    has_google_client = serializers.BooleanField()
    has_microsoft_client = serializers.BooleanField()
    has_tracking_backend = serializers.BooleanField()
    has_label_backend = serializers.BooleanField()
    has_receipt_backend = serializers.BooleanField()
    terms_url = serializers.CharField()
    privacy_url = serializers.CharField()


class CapabilitiesView(PublicView):
    @extend_schema(responses=CapabilitiesSerializer)
    def get(self, request: Request) -> Response:
        """Report which optional backends this server has."""
        capabilities = {
            "has_google_client": bool(settings.GOOGLE_CLIENT_ID),
            "has_microsoft_client": bool(settings.MICROSOFT_CLIENT_ID),
            "has_tracking_backend": bool(settings.TRACKING_BACKEND),
            "has_label_backend": bool(settings.LABEL_BACKEND),
            "has_receipt_backend": bool(settings.RECEIPT_BACKEND),
            "terms_url": settings.TERMS_URL,
            "privacy_url": settings.PRIVACY_URL,
        }
        return Response(CapabilitiesSerializer(capabilities).data)
