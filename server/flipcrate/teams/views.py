from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response

from flipcrate.api.serializers import validate_input
from flipcrate.api.views import OwnerView, TeamRequest
from flipcrate.teams.invitations import invite_member
from flipcrate.teams.members import change_role, remove_member
from flipcrate.teams.serializers import (
    ChangeRoleSerializer,
    InviteMemberSerializer,
    MemberSerializer,
    TeamSerializer,
    UpdateTeamSerializer,
    VerifyReceiptSerializer,
)
from flipcrate.teams.services import update_team
from flipcrate.teams.subscriptions import redeem_receipt


class CurrentTeamView(OwnerView):
    @extend_schema(request=UpdateTeamSerializer, responses=TeamSerializer)
    def patch(self, request: TeamRequest) -> Response:
        """Change the team's name, time zone or currency. No amount is converted."""
        fields = validate_input(UpdateTeamSerializer, request.data, partial=True)
        team = update_team(team_id=request.member.team_id, fields=fields)
        return Response(TeamSerializer(team).data)


class MembersView(OwnerView):
    @extend_schema(request=InviteMemberSerializer, responses={201: MemberSerializer})
    def post(self, request: TeamRequest) -> Response:
        """Reserve a seat and email an invitation."""
        fields = validate_input(InviteMemberSerializer, request.data)
        member = invite_member(team_id=request.member.team_id, inviter=request.user, **fields)
        return Response(MemberSerializer(member).data, status=status.HTTP_201_CREATED)


class MemberView(OwnerView):
    @extend_schema(request=ChangeRoleSerializer, responses=MemberSerializer)
    def patch(self, request: TeamRequest, member_id: UUID) -> Response:
        """Change the role of a member or an invitation."""
        fields = validate_input(ChangeRoleSerializer, request.data)
        member = change_role(team_id=request.member.team_id, member_id=member_id, **fields)
        return Response(MemberSerializer(member).data)

    @extend_schema(responses={204: None})
    def delete(self, request: TeamRequest, member_id: UUID) -> Response:
        """Remove a member, or cancel an invitation."""
        remove_member(team_id=request.member.team_id, member_id=member_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyReceiptView(OwnerView):
    @extend_schema(request=VerifyReceiptSerializer, responses=TeamSerializer)
    def post(self, request: TeamRequest) -> Response:
        """Give the team the plan that a store receipt pays for."""
        fields = validate_input(VerifyReceiptSerializer, request.data)
        team = redeem_receipt(team_id=request.member.team_id, **fields)
        return Response(TeamSerializer(team).data)
