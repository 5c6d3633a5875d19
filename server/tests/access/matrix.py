"""Who may do what. The tests beside this file fail for an endpoint or entity that it omits."""

import re
from dataclasses import dataclass
from typing import NamedTuple

AMOUNT_PATTERN = re.compile(r"\d\.\d\d")


class Statuses(NamedTuple):
    """The status that each caller gets for an empty request with the team's header and row IDs.

    400 and 404 therefore mean that the caller was admitted.
    """

    owner: int
    helper: int = 403
    packer: int = 403
    other_team: int = 403
    no_token: int = 401


def admit_owner(status):
    return Statuses(status)


def admit_managers(status):
    return Statuses(status, status)


def admit_members(status):
    return Statuses(status, status, status)


def admit_users(status):
    return Statuses(status, status, status, status)


def admit_everyone(status):
    return Statuses(status, status, status, status, status)


# `{inboxes}` stands for the ID of the team's row of that entity.
ENDPOINTS = {
    "POST /auth/code": admit_everyone(400),
    "POST /auth/refresh": admit_everyone(400),
    "POST /auth/sign-out": admit_everyone(400),
    "POST /auth/verify": admit_everyone(400),
    "GET /capabilities": admit_everyone(200),
    "POST /inboxes": admit_owner(400),
    "POST /inboxes/scan": admit_owner(204),
    "DELETE /inboxes/{inboxes}": admit_owner(204),
    "POST /inboxes/{inboxes}/pause": admit_owner(200),
    "POST /inboxes/{inboxes}/resume": admit_owner(200),
    "POST /inboxes/{inboxes}/scan": admit_owner(200),
    "POST /labels/attach": admit_managers(400),
    "POST /labels/buy": admit_managers(400),
    "POST /labels/rates": admit_managers(400),
    "DELETE /labels/{labels}": admit_managers(204),
    "GET /labels/{labels}/pdf": admit_members(200),
    "PUT /labels/{labels}/sharing": admit_managers(200),
    "GET /me": admit_users(200),
    "PATCH /me": admit_users(400),
    "DELETE /me": admit_users(204),
    "DELETE /me/memberships/{members}": admit_users(404),
    "POST /me/memberships/{members}/accept": admit_users(404),
    "POST /me/team": admit_users(400),
    "GET /oauth/google/callback": admit_everyone(200),
    "POST /oauth/google/callback": admit_everyone(200),
    "POST /oauth/inbox/complete": admit_owner(400),
    "POST /oauth/inbox/start": admit_owner(400),
    "POST /oauth/sign-in/complete": admit_everyone(400),
    "POST /oauth/sign-in/start": admit_everyone(400),
    "POST /oauth/sign-in/verify": admit_everyone(400),
    "POST /plan/verify": admit_owner(400),
    "GET /sync": admit_members(200),
    "POST /sync": admit_members(400),
    "PATCH /team": admit_owner(200),
    "POST /team/members": admit_owner(400),
    "PATCH /team/members/{members}": admit_owner(200),
    "DELETE /team/members/{members}": admit_owner(204),
}

# For endpoints that validate the body before they look up the row in their path.
REQUEST_BODIES = {
    "PUT /labels/{labels}/sharing": {"isSharedWithPackers": False},
    "PATCH /team/members/{members}": {"role": "packer"},
}

ALL_ACTIONS = ("create", "update", "delete")


@dataclass(frozen=True)
class EntityAccess:
    """By default, owners and helpers read and write, and packers do neither."""

    actions: tuple[str, ...] = ALL_ACTIONS
    # Whether a helper pulls the row that the owner pulls.
    is_shared_with_helpers: bool = True
    packer_fields: str = ""
    packer_actions: tuple[str, ...] = ()


ENTITIES = {
    "alertPreferences": EntityAccess(actions=("update",), is_shared_with_helpers=False),
    "alerts": EntityAccess(actions=("update",)),
    "expenses": EntityAccess(),
    "feeRules": EntityAccess(),
    "inboxes": EntityAccess(actions=()),
    "inventoryAdjustments": EntityAccess(),
    "inventoryItems": EntityAccess(),
    "labels": EntityAccess(
        actions=(), packer_fields="id saleId carrier trackingNumber isSharedWithPackers createdAt"
    ),
    "members": EntityAccess(actions=(), is_shared_with_helpers=False),
    "orderItems": EntityAccess(),
    "orders": EntityAccess(),
    "packages": EntityAccess(
        packer_fields="id saleId direction carrier trackingNumber status eta createdAt lastEventAt"
        " deliveredAt"
    ),
    "places": EntityAccess(),
    "productMerges": EntityAccess(actions=("create", "delete")),
    "refunds": EntityAccess(),
    "reminders": EntityAccess(),
    "retailerRules": EntityAccess(actions=("create", "delete")),
    "sales": EntityAccess(
        packer_fields="id title variant barcode quantity platform soldAt buyerCity buyerState"
        " shipState shippedAt createdAt",
        packer_actions=("update",),
    ),
    "sourceEmails": EntityAccess(actions=("update",)),
}
