"""Linking or reconnecting a Gmail or Outlook inbox."""

from uuid import UUID

from flipcrate.api.errors import RequestError
from flipcrate.inboxes.limits import check_plan_covers
from flipcrate.inboxes.linking import link_inbox
from flipcrate.inboxes.models import Inbox
from flipcrate.inboxes.selectors import get_inbox
from flipcrate.oauth.flows import CLIENTS, FlowRequest, StartedFlow, redeem_flow, start_flow
from flipcrate.teams.models import Member


def start_inbox_flow(*, request: FlowRequest, member: Member, inbox_id: UUID | None) -> StartedFlow:
    """Check the plan before asking for consent. `inbox_id` names an inbox to reconnect."""
    inbox = get_inbox(team_id=member.team_id, inbox_id=inbox_id) if inbox_id else None
    check_plan_covers(team=member.team, inbox=inbox)
    return start_flow(
        request=request, member=member, expected_address=inbox.address if inbox else ""
    )


def complete_inbox_flow(*, member: Member, flow_secret: str, return_code: str) -> Inbox:
    flow = redeem_flow(flow_secret=flow_secret, return_code=return_code, member=member)
    grant = CLIENTS[flow.provider].fetch_mail_grant(
        context=flow.context, code=flow.authorization_response["code"]
    )
    if flow.expected_address not in ("", grant.address):
        raise RequestError(
            "That was a different account. Choose this inbox’s own account to reconnect it.",
            code="different_account",
        )
    return link_inbox(
        team=member.team,
        provider=grant.provider,
        address=grant.address,
        secret=grant.serialized_tokens,
    )
