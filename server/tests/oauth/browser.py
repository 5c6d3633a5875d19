"""Goes through a consent flow as the app and the browser do."""

import re
from urllib.parse import parse_qsl, urlsplit

from django.test import Client

from dev.oauth.consent import give_consent
from tests.client import create_client


def get_parameters(started_flow):
    return dict(parse_qsl(urlsplit(started_flow["authorizationUrl"]).query))


def open_callback(started_flow, fields):
    parameters = get_parameters(started_flow)
    browser = Client(enforce_csrf_checks=True)
    send = browser.post if parameters.get("response_mode") == "form_post" else browser.get
    return send(parameters["redirect_uri"], {"state": parameters["state"], **fields})


def receive_return_code(started_flow, fields):
    page = open_callback(started_flow, fields).text
    return re.search(r'href="flipcrate://oauth\?returnCode=(.*)"', page)[1]


def approve_flow(started_flow, **consent):
    """Return the body with which the app completes `started_flow`."""
    fields = give_consent(started_flow["authorizationUrl"], **consent)
    return answer_flow(started_flow, fields)


def answer_flow(started_flow, fields):
    return_code = receive_return_code(started_flow, fields)
    return {"flowSecret": started_flow["flowSecret"], "returnCode": return_code}


def start_sign_in(provider="google"):
    return create_client().post("/oauth/sign-in/start", {"provider": provider}).json()


def complete_sign_in(body):
    return create_client().post("/oauth/sign-in/complete", body).json()


def start_linking(member, provider="google", **fields):
    return create_client(member).post("/oauth/inbox/start", {"provider": provider, **fields}).json()


def complete_linking(member, body):
    return create_client(member).post("/oauth/inbox/complete", body).json()
