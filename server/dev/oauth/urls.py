from django.urls import path

from dev.oauth import consent

urlpatterns = [
    path("consent", consent.show_consent_page),
    path("return", consent.show_return_page),
    path("accounts/<str:address>/revoke", consent.revoke_consent),
]
