"""Schemathesis generates valid and invalid requests from openapi.yaml for a local server."""

import pytest
import schemathesis
from django.conf import settings
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from rest_framework_simplejwt.tokens import AccessToken
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.factories.full_team import create_row_per_entity

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
ENTITIES_BY_PATH_PARAMETER = {"inbox_id": "inboxes", "label_id": "labels", "member_id": "members"}

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")


@pytest.fixture
def rows(settings, team):
    # Every generated IMAP host leads to the fake mailbox, so no request leaves the process.
    settings.MAILBOX_BACKENDS = {"imap": "dev.mail.mailbox.FakeMailbox"}
    settings.LABEL_BACKEND = "dev.labels.backend.FakeLabelBackend"
    settings.RECEIPT_BACKEND = "dev.billing.FakeReceiptBackend"
    return create_row_per_entity(team)


@schema.parametrize()
@hypothesis_settings(
    max_examples=15, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
def test_response_follows_the_schema(case, live_server, owner, rows):
    for name in case.path_parameters or {}:
        case.path_parameters[name] = str(rows[ENTITIES_BY_PATH_PARAMETER[name]].id)
    headers = {
        "Authorization": f"Bearer {AccessToken.for_user(owner.user)}",
        "X-Team-Id": str(owner.team_id),
    }

    case.call_and_validate(base_url=live_server.url, headers=headers, checks=CHECKS)
