from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from flipcrate.accounts.codes import redeem_sign_in_code, send_sign_in_code
from flipcrate.accounts.serializers import (
    RefreshTokenSerializer,
    RenameUserSerializer,
    SendCodeSerializer,
    SessionSerializer,
    TokensSerializer,
    UserSerializer,
    VerifyCodeSerializer,
)
from flipcrate.accounts.services import delete_account, rename_user
from flipcrate.accounts.sessions import end_session, rotate_tokens, start_session
from flipcrate.api.serializers import validate_input
from flipcrate.api.views import PublicView, UserRequest, UserView, get_client_address
from flipcrate.teams.invitations import accept_invitation
from flipcrate.teams.members import leave_team
from flipcrate.teams.serializers import CreateTeamSerializer
from flipcrate.teams.services import create_team


class SendCodeView(PublicView):
    @extend_schema(request=SendCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Email a one-time sign-in code."""
        fields = validate_input(SendCodeSerializer, request.data)
        send_sign_in_code(email=fields["email"], client_address=get_client_address(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyCodeView(PublicView):
    @extend_schema(request=VerifyCodeSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Exchange a code for a session, creating the account on first use."""
        fields = validate_input(VerifyCodeSerializer, request.data)
        redeem_sign_in_code(email=fields["email"], code=fields["code"])
        session = start_session(email=fields["email"], time_zone=fields["time_zone"])
        return Response(SessionSerializer(session).data)


class RefreshTokensView(PublicView):
    @extend_schema(request=RefreshTokenSerializer, responses=TokensSerializer)
    def post(self, request: Request) -> Response:
        """Exchange a refresh token, once, for a new pair of tokens."""
        tokens = rotate_tokens(**validate_input(RefreshTokenSerializer, request.data))
        return Response(TokensSerializer(tokens).data)

    def get_authenticate_header(self, request: Request) -> str:
        # Without this header, DRF answers AuthenticationFailed with 403 instead of 401.
        return "Bearer"


class SignOutView(PublicView):
    @extend_schema(request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke a refresh token."""
        end_session(**validate_input(RefreshTokenSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class CurrentUserView(UserView):
    @extend_schema(responses=UserSerializer)
    def get(self, request: UserRequest) -> Response:
        """Return the signed-in user with their memberships."""
        return Response(UserSerializer(request.user).data)

    @extend_schema(request=RenameUserSerializer, responses=UserSerializer)
    def patch(self, request: UserRequest) -> Response:
        """Change the user's display name."""
        rename_user(user=request.user, **validate_input(RenameUserSerializer, request.data))
        return Response(UserSerializer(request.user).data)

    @extend_schema(responses={204: None})
    def delete(self, request: UserRequest) -> Response:
        """Delete the account, and the team that it owns."""
        delete_account(user=request.user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class OwnTeamView(UserView):
    @extend_schema(request=CreateTeamSerializer, responses=UserSerializer)
    def post(self, request: UserRequest) -> Response:
        """Give the user a team of their own, unless they have one."""
        create_team(owner=request.user, **validate_input(CreateTeamSerializer, request.data))
        return Response(UserSerializer(request.user).data)


class MembershipView(UserView):
    @extend_schema(responses={200: UserSerializer})
    def delete(self, request: UserRequest, member_id: UUID) -> Response:
        """Leave a team, or decline its invitation."""
        leave_team(user=request.user, member_id=member_id)
        return Response(UserSerializer(request.user).data)


class AcceptInvitationView(UserView):
    @extend_schema(request=None, responses=UserSerializer)
    def post(self, request: UserRequest, member_id: UUID) -> Response:
        """Join the team that sent an invitation."""
        accept_invitation(user=request.user, member_id=member_id)
        return Response(UserSerializer(request.user).data)
