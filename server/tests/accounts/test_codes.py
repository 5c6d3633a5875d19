import re
from datetime import timedelta

import pytest
from django.core import mail
from django.core.mail.backends.base import BaseEmailBackend
from django.utils import timezone

from flipcrate.accounts.models import SignInCode
from tests.client import create_client

pytestmark = pytest.mark.django_db

EMAIL = "jordan@example.com"


class UnreachableEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages):
        raise ConnectionRefusedError


def request_code(email=EMAIL):
    return create_client().post("/auth/code", {"email": email})


def receive_code(email=EMAIL):
    request_code(email)
    return re.search(r"\d{6}", mail.outbox[-1].body)[0]


def verify_code(code, email=EMAIL, **fields):
    return create_client().post("/auth/verify", {"email": email, "code": code, **fields})


def get_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_first_sign_in_creates_an_owner():
    session = verify_code(receive_code()).json()

    assert session["isNewUser"] is True
    assert [membership["role"] for membership in session["user"]["memberships"]] == ["owner"]


def test_new_team_takes_the_phone_time_zone():
    session = verify_code(receive_code(), timeZone="America/Los_Angeles").json()

    assert session["user"]["memberships"][0]["team"]["timeZone"] == "America/Los_Angeles"


def test_address_matches_regardless_of_case_and_spaces():
    first_session = verify_code(receive_code()).json()

    code = receive_code(" Jordan@Example.COM ")
    second_session = verify_code(code, email="JORDAN @example.com").json()

    assert second_session["user"]["id"] == first_session["user"]["id"]


def test_code_is_stored_as_a_hash():
    code = receive_code()

    assert re.fullmatch(r"[0-9a-f]{64}", SignInCode.objects.get().code_hash)
    assert code not in SignInCode.objects.values_list().get()


def test_incorrect_code_is_refused():
    response = verify_code(get_incorrect_code(receive_code()))

    assert response.json()["code"] == "code_incorrect"


def test_code_works_once():
    code = receive_code()
    verify_code(code)

    assert verify_code(code).json()["code"] == "code_expired"


def test_code_expires_after_ten_minutes(time_machine):
    code = receive_code()
    time_machine.move_to(timezone.now() + timedelta(minutes=10))

    assert verify_code(code).json()["code"] == "code_expired"


def test_code_allows_five_attempts():
    code = receive_code()
    for _ in range(5):
        verify_code(get_incorrect_code(code))

    assert verify_code(code).json()["code"] == "code_expired"


def test_code_does_not_work_for_another_address():
    code = receive_code()

    assert verify_code(code, email="other@example.com").status_code == 400


def test_requests_are_limited_per_address():
    status_codes = [request_code().status_code for _ in range(6)]

    assert status_codes == [204] * 5 + [429]


def test_requests_are_limited_per_ip_address(settings):
    settings.SIGN_IN_CODES_PER_IP_PER_HOUR = 2

    status_codes = [request_code(f"user{index}@example.com").status_code for index in range(3)]

    assert status_codes == [204, 204, 429]


def test_smtp_failure_is_reported(settings):
    settings.EMAIL_BACKEND = f"{__name__}.UnreachableEmailBackend"

    assert request_code().status_code == 503


def test_smtp_failure_keeps_the_earlier_code_valid(settings):
    code = receive_code()
    settings.EMAIL_BACKEND = f"{__name__}.UnreachableEmailBackend"
    request_code()

    assert verify_code(code).status_code == 200
