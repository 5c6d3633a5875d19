import re
from datetime import timedelta

import pytest
from django.core import mail
from django.utils import timezone

from flipcrate.accounts.models import User
from flipcrate.oauth.models import Identity
from tests.client import create_client
from tests.factories.teams import UserFactory
from tests.oauth.browser import approve_flow, complete_sign_in, get_parameters, start_sign_in

pytestmark = pytest.mark.django_db

EMAIL = "jordan@example.com"


def sign_in(provider, address, **claims):
    return complete_sign_in(approve_flow(start_sign_in(provider), address=address, **claims))


def get_identity_token():
    return sign_in("microsoft", EMAIL)["pendingIdentity"]["identityToken"]


def verify_identity(identity_token, email=EMAIL):
    create_client().post("/auth/code", {"email": EMAIL})
    code = re.search(r"\d{6}", mail.outbox[-1].body)[0]
    body = {"identityToken": identity_token, "email": email, "code": code}
    return create_client().post("/oauth/sign-in/verify", body).json()


@pytest.mark.parametrize(
    ("provider", "expected_scopes"),
    [
        ("google", {"openid", "https://www.googleapis.com/auth/userinfo.email"}),
        ("microsoft", {"openid", "profile", "email", "offline_access"}),
    ],
)
def test_sign_in_requests_no_mail_scope(provider, expected_scopes):
    assert set(get_parameters(start_sign_in(provider))["scope"].split()) == expected_scopes


def test_gmail_address_creates_an_account():
    session = sign_in("google", "Jordan@gmail.com")["session"]

    assert (session["user"]["email"], session["isNewUser"]) == ("jordan@gmail.com", True)


def test_verified_workspace_address_joins_its_existing_account():
    user = UserFactory(email=EMAIL)

    assert sign_in("google", EMAIL, hd="example.com")["session"]["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("google", {"email_verified": True}),
        ("google", {"email_verified": False, "hd": "example.com"}),
        ("microsoft", {}),
    ],
)
def test_untrusted_email_gives_no_session(provider, claims):
    UserFactory(email=EMAIL)

    result = sign_in(provider, EMAIL, **claims)

    assert result["session"] is None
    assert result["pendingIdentity"]["email"] == EMAIL
    assert not Identity.objects.exists()


def test_emailed_code_is_needed_only_once():
    user_id = verify_identity(get_identity_token())["user"]["id"]

    assert sign_in("microsoft", EMAIL)["session"]["user"]["id"] == user_id


def test_code_of_another_address_links_nothing():
    result = verify_identity(get_identity_token(), email="other@example.com")

    assert result["code"] == "code_expired"
    assert not Identity.objects.exists()


def test_altered_identity_token_is_refused():
    assert verify_identity(f"x{get_identity_token()}")["code"] == "consent_expired"


def test_identity_token_expires(time_machine):
    identity_token = get_identity_token()
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert verify_identity(identity_token)["code"] == "consent_expired"


def test_known_subject_keeps_its_account_after_an_email_change():
    sign_in("google", "jordan@gmail.com", sub="1")

    session = sign_in("google", "renamed@gmail.com", sub="1")["session"]

    assert session["user"]["email"] == "jordan@gmail.com"


def test_same_object_id_in_another_tenant_is_another_identity():
    verify_identity(get_identity_token())

    result = sign_in("microsoft", EMAIL, tid="b", iss="https://login.microsoftonline.com/b/v2.0")

    assert result["session"] is None


@pytest.mark.parametrize("provider", ["google", "microsoft"])
@pytest.mark.parametrize(
    "claims", [{"aud": "other"}, {"iss": "https://example.com"}, {"nonce": "other"}, {"exp": 1}]
)
def test_invalid_id_token_is_refused(provider, claims):
    assert sign_in(provider, "jordan@gmail.com", **claims)["code"] == "consent_failed"
    assert not User.objects.exists()


def test_identity_is_deleted_with_its_user():
    user = UserFactory(email="jordan@gmail.com")
    sign_in("google", user.email)

    _, deleted_counts = user.delete()

    assert deleted_counts["oauth.Identity"] == 1
