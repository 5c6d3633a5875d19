from datetime import timedelta

import pytest
import requests
from django.http import HttpResponse
from django.test import Client
from django.utils import timezone

from dev.oauth.consent import give_consent
from flipcrate.oauth.models import ConsentFlow
from flipcrate.oauth.tasks import delete_expired_flows
from tests.oauth.browser import (
    answer_flow,
    approve_flow,
    complete_sign_in,
    get_parameters,
    open_callback,
    start_sign_in,
)

pytestmark = pytest.mark.django_db

ADDRESS = "jordan@gmail.com"
for_each_provider = pytest.mark.parametrize("provider", ["google", "microsoft"])


@for_each_provider
def test_authorization_url_uses_pkce(provider):
    assert get_parameters(start_sign_in(provider))["code_challenge_method"] == "S256"


@for_each_provider
def test_provider_redirects_to_this_server(provider):
    redirect_uri = get_parameters(start_sign_in(provider))["redirect_uri"]

    assert redirect_uri == f"http://testserver/oauth/{provider}/callback"


@for_each_provider
def test_unconfigured_provider_is_refused(provider, settings):
    setattr(settings, f"{provider.upper()}_CLIENT_ID", "")

    assert start_sign_in(provider)["code"] == "not_configured"


def test_flow_secret_alone_does_not_redeem():
    body = approve_flow(start_sign_in(), address=ADDRESS)

    assert complete_sign_in({**body, "returnCode": "other"})["code"] == "consent_expired"


def test_return_code_does_not_redeem_with_another_flow_secret():
    body = approve_flow(start_sign_in(), address=ADDRESS)
    other_secret = start_sign_in()["flowSecret"]

    assert complete_sign_in({**body, "flowSecret": other_secret})["code"] == "consent_expired"


def test_flow_redeems_once():
    body = approve_flow(start_sign_in(), address=ADDRESS)
    complete_sign_in(body)

    assert complete_sign_in(body)["code"] == "consent_expired"


def test_state_works_once():
    started_flow = start_sign_in()
    first_body = approve_flow(started_flow, address=ADDRESS)

    second_body = approve_flow(started_flow, address="other@gmail.com")

    assert complete_sign_in(second_body)["code"] == "consent_expired"
    assert complete_sign_in(first_body)["session"]["user"]["email"] == ADDRESS


def test_state_does_not_work_at_the_other_provider_callback():
    state = get_parameters(start_sign_in("google"))["state"]

    Client().post("/oauth/microsoft/callback", {"state": state, "code": "code"})

    assert ConsentFlow.objects.get().authorization_response == {}


@for_each_provider
def test_authorization_code_of_another_flow_is_refused(provider):
    other_url = start_sign_in(provider)["authorizationUrl"]
    code = give_consent(other_url, address=ADDRESS)["code"]

    body = answer_flow(start_sign_in(provider), {"code": code})

    assert complete_sign_in(body)["code"] == "consent_failed"


def test_flow_expires_after_fifteen_minutes(time_machine):
    body = approve_flow(start_sign_in(), address=ADDRESS)
    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    assert complete_sign_in(body)["code"] == "consent_expired"


@pytest.mark.parametrize(
    ("error", "expected_code"),
    [
        ("access_denied", "consent_declined"),
        ("admin_policy_enforced", "consent_needs_administrator"),
        ("server_error", "consent_failed"),
    ],
)
def test_provider_error_is_reported(error, expected_code):
    body = answer_flow(start_sign_in(), {"error": error})

    assert complete_sign_in(body)["code"] == expected_code


@for_each_provider
@pytest.mark.parametrize("outcome", [requests.Timeout(), HttpResponse(status=503)])
def test_unavailable_token_endpoint_is_reported(provider, outcome, transport):
    body = approve_flow(start_sign_in(provider), address=ADDRESS)
    transport.answer_next("/token", outcome)

    assert complete_sign_in(body)["code"] == "unavailable"


@pytest.mark.parametrize("state", ["", "unknown", "\x00"])
def test_invalid_callback_still_returns_to_the_app(state):
    response = open_callback(start_sign_in(), {"state": state})

    assert 'href="flipcrate://oauth?' in response.text


def test_open_flows_are_limited_per_ip_address(settings):
    settings.OPEN_CONSENT_FLOWS_PER_IP = 1
    start_sign_in()

    assert start_sign_in()["code"] == "rate_limit"


def test_cleanup_deletes_only_expired_flows(time_machine):
    start_sign_in("google")
    time_machine.move_to(timezone.now() + timedelta(minutes=15))
    start_sign_in("microsoft")

    delete_expired_flows()

    assert ConsentFlow.objects.get().provider == "microsoft"
