import pytest
from rest_framework_simplejwt.tokens import RefreshToken

from flipcrate.accounts.sessions import derive_display_name, start_session
from tests.client import create_client
from tests.factories.teams import UserFactory


@pytest.fixture
def refresh_token(db):
    return start_session(email="jordan@example.com", time_zone="UTC").tokens.refresh_token


def refresh_session(refresh_token):
    return create_client().post("/auth/refresh", {"refreshToken": refresh_token})


def test_refresh_returns_a_working_access_token(refresh_token):
    access_token = refresh_session(refresh_token).json()["accessToken"]

    response = create_client().get("/me", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json()["email"] == "jordan@example.com"


def test_refresh_token_works_once(refresh_token):
    refresh_session(refresh_token)

    assert refresh_session(refresh_token).status_code == 401


def test_sign_out_revokes_the_refresh_token(refresh_token):
    create_client().post("/auth/sign-out", {"refreshToken": refresh_token})

    assert refresh_session(refresh_token).status_code == 401


def test_refresh_for_a_deleted_user_answers_401(db):
    user = UserFactory()
    refresh_token = str(RefreshToken.for_user(user))
    user.delete()

    assert refresh_session(refresh_token).status_code == 401


@pytest.mark.parametrize(
    ("email", "expected"),
    [("jordan.reyes92+shop@example.com", "Jordan Reyes"), ("1234@example.com", "Reseller")],
)
def test_display_name_comes_from_the_address(email, expected):
    assert derive_display_name(email) == expected
