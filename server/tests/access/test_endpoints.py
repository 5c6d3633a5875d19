import pytest
from django.db import transaction
from django.urls import URLResolver, get_resolver, resolve

from tests.access.matrix import AMOUNT_PATTERN, ENDPOINTS, REQUEST_BODIES, Statuses
from tests.client import create_client

METHODS = ("get", "post", "put", "patch", "delete")


def list_views(patterns):
    for pattern in patterns:
        if isinstance(pattern, URLResolver):
            yield from list_views(pattern.url_patterns)
        else:
            yield str(pattern.pattern), pattern.callback


def list_methods(view):
    """A function view does not declare its methods, so it must list GET and POST."""
    if not hasattr(view, "view_class"):
        return ["GET", "POST"]
    return [method.upper() for method in METHODS if hasattr(view.view_class, method)]


def send_request(member, endpoint, row_ids):
    """Its writes are rolled back, so that each caller meets the same rows."""
    method, path = endpoint.format_map(row_ids).split()
    with transaction.atomic():
        response = getattr(create_client(member), method.lower())(
            path, REQUEST_BODIES.get(endpoint)
        )
        transaction.set_rollback(True)
    return response


def test_matrix_lists_every_endpoint(row_ids):
    requests = [endpoint.format_map(row_ids).split() for endpoint in ENDPOINTS]
    listed = {(method, resolve(path).func) for method, path in requests}

    unlisted = [
        f"{method} {route}"
        for route, view in list_views(get_resolver().url_patterns)
        for method in list_methods(view)
        if (method, view) not in listed
    ]

    assert unlisted == []


@pytest.mark.parametrize("endpoint", ENDPOINTS)
def test_each_caller_gets_the_listed_status(endpoint, row_ids, owner, helper, packer, other_owner):
    other_owner.team_id = owner.team_id
    callers = [owner, helper, packer, other_owner, None]

    statuses = [send_request(caller, endpoint, row_ids).status_code for caller in callers]

    assert Statuses(*statuses) == ENDPOINTS[endpoint]


@pytest.mark.parametrize("endpoint", [endpoint for endpoint in ENDPOINTS if "{" in endpoint])
def test_row_is_not_found_from_another_team(endpoint, row_ids, other_owner):
    assert send_request(other_owner, endpoint, row_ids).status_code == 404


def test_no_endpoint_gives_a_packer_an_amount(row_ids, packer):
    responses = {endpoint: send_request(packer, endpoint, row_ids) for endpoint in ENDPOINTS}

    leaking_endpoints = [
        endpoint
        for endpoint, response in responses.items()
        if response.get("Content-Type") == "application/json"
        and AMOUNT_PATTERN.search(response.text)
    ]

    assert leaking_endpoints == []


def test_amount_pattern_matches_a_helpers_pull(row_ids, helper):
    assert AMOUNT_PATTERN.search(send_request(helper, "GET /sync", row_ids).text)
