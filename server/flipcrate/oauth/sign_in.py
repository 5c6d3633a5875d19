"""Signing in with a Google or Microsoft account."""

from dataclasses import dataclass, field

from django.core import signing
from django.db import transaction

from flipcrate.accounts.codes import redeem_sign_in_code
from flipcrate.accounts.sessions import Session, start_session
from flipcrate.oauth.flows import CLIENTS, FLOW_LIFETIME, ExpiredFlowError, redeem_flow
from flipcrate.oauth.models import Identity

IDENTITY_TOKEN_SALT = "pending-identity"


@dataclass(frozen=True)
class PendingIdentity:
    """An account whose email address our emailed code must prove. `email` is a suggestion."""

    identity_token: str = field(repr=False)
    email: str


@dataclass(frozen=True)
class SignInResult:
    session: Session | None = None
    pending_identity: PendingIdentity | None = None


def complete_sign_in(*, flow_secret: str, return_code: str, time_zone: str) -> SignInResult:
    flow = redeem_flow(flow_secret=flow_secret, return_code=return_code, member=None)
    claims = CLIENTS[flow.provider].fetch_identity(
        context=flow.context, code=flow.authorization_response["code"]
    )
    identity_key = {"provider": flow.provider, "subject": claims.subject}
    identity = Identity.objects.filter(**identity_key).first()
    if identity:
        return SignInResult(session=start_session(email=identity.user.email, time_zone=time_zone))
    if claims.is_email_trusted:
        session = link_identity(identity_key=identity_key, email=claims.email, time_zone=time_zone)
        return SignInResult(session=session)
    identity_token = signing.dumps(identity_key, salt=IDENTITY_TOKEN_SALT)
    return SignInResult(pending_identity=PendingIdentity(identity_token, claims.email))


def verify_identity(*, identity_token: str, email: str, code: str, time_zone: str) -> Session:
    """Link a pending identity to the account of `email`, which the emailed `code` proves."""
    try:
        identity_key = signing.loads(
            identity_token, salt=IDENTITY_TOKEN_SALT, max_age=FLOW_LIFETIME
        )
    except signing.BadSignature as error:
        raise ExpiredFlowError from error
    redeem_sign_in_code(email=email, code=code)
    return link_identity(identity_key=identity_key, email=email, time_zone=time_zone)


@transaction.atomic
def link_identity(*, identity_key: dict[str, str], email: str, time_zone: str) -> Session:
    session = start_session(email=email, time_zone=time_zone)
    Identity.objects.get_or_create(**identity_key, defaults={"user": session.user})
    return session
