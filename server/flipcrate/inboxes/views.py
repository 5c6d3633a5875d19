from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response

from flipcrate.api.serializers import validate_input
from flipcrate.api.views import OwnerView, TeamRequest, get_client_address
from flipcrate.inboxes.linking import link_imap_inbox
from flipcrate.inboxes.scheduling import rescan_all_inboxes, rescan_inbox
from flipcrate.inboxes.serializers import (
    InboxSerializer,
    LinkImapInboxSerializer,
    RemoveInboxSerializer,
    ScanInboxSerializer,
)
from flipcrate.inboxes.services import pause_inbox, remove_inbox, resume_inbox


class InboxesView(OwnerView):
    @extend_schema(request=LinkImapInboxSerializer, responses={201: InboxSerializer})
    def post(self, request: TeamRequest) -> Response:
        """Test an IMAP connection, link or reconnect its inbox, and start a scan."""
        fields = validate_input(LinkImapInboxSerializer, request.data)
        inbox = link_imap_inbox(
            team=request.member.team, client_address=get_client_address(request), **fields
        )
        return Response(InboxSerializer(inbox).data, status=status.HTTP_201_CREATED)


class InboxView(OwnerView):
    @extend_schema(parameters=[RemoveInboxSerializer], responses={204: None})
    def delete(self, request: TeamRequest, inbox_id: UUID) -> Response:
        """Remove an inbox and its credential, keeping or deleting its orders."""
        fields = validate_input(RemoveInboxSerializer, request.query_params)
        remove_inbox(team=request.member.team, inbox_id=inbox_id, **fields)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ScanAllInboxesView(OwnerView):
    @extend_schema(operation_id="inboxes_scan_all_create", request=None, responses={204: None})
    def post(self, request: TeamRequest) -> Response:
        """Scan every inbox that is neither paused nor revoked."""
        rescan_all_inboxes(team=request.member.team)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ScanInboxView(OwnerView):
    @extend_schema(request=ScanInboxSerializer, responses=InboxSerializer)
    def post(self, request: TeamRequest, inbox_id: UUID) -> Response:
        """Scan an inbox now, and with `since` its older mail too."""
        fields = validate_input(ScanInboxSerializer, request.data)
        inbox = rescan_inbox(team=request.member.team, inbox_id=inbox_id, **fields)
        return Response(InboxSerializer(inbox).data)


class PauseInboxView(OwnerView):
    @extend_schema(request=None, responses=InboxSerializer)
    def post(self, request: TeamRequest, inbox_id: UUID) -> Response:
        """Stop reading an inbox until it is resumed."""
        inbox = pause_inbox(team=request.member.team, inbox_id=inbox_id)
        return Response(InboxSerializer(inbox).data)


class ResumeInboxView(OwnerView):
    @extend_schema(request=None, responses=InboxSerializer)
    def post(self, request: TeamRequest, inbox_id: UUID) -> Response:
        """Resume a paused inbox, reading the mail that arrived meanwhile."""
        inbox = resume_inbox(team=request.member.team, inbox_id=inbox_id)
        return Response(InboxSerializer(inbox).data)
