"""Calls the API as the app does."""

from uuid import uuid4

from rest_framework.test import APIClient
from rest_framework_simplejwt.tokens import AccessToken


def create_client(member=None):
    client = APIClient()
    client.default_format = "json"
    if member:
        client.credentials(
            HTTP_AUTHORIZATION=f"Bearer {AccessToken.for_user(member.user)}",
            HTTP_X_TEAM_ID=str(member.team_id),
        )
    return client


def pull_changes(member, cursor=""):
    response = create_client(member).get("/sync", {"since": cursor})
    assert response.status_code == 200, response.json()
    return response.json()


def pull_rows(member, entity):
    return pull_changes(member)["changes"].get(entity, [])


def get_cursor(member):
    return pull_changes(member)["cursor"]


def build_mutation(entity, action, entity_id=None, /, **changed_fields):
    return {
        "id": str(uuid4()),
        "entity": entity,
        "entityId": str(entity_id or uuid4()),
        "action": action,
        "changedFields": changed_fields,
    }


def push_mutations(member, mutations):
    response = create_client(member).post("/sync", {"mutations": mutations})
    assert response.status_code == 200, response.json()
    return response.json()["results"]


def push_mutation(member, entity, action, entity_id=None, /, **changed_fields):
    return push_mutations(member, [build_mutation(entity, action, entity_id, **changed_fields)])[0]
