"""Google's token and certificate endpoints."""

from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from django.http import HttpRequest, JsonResponse

from dev.models import FakeGrant
from dev.oauth import tokens


def issue_token(request: HttpRequest) -> JsonResponse:
    grant = tokens.redeem_grant(request)
    if grant is None:
        return tokens.refuse_grant()
    token = tokens.build_token_response(grant)
    if "code" in request.POST and is_offline_consent(grant):
        token["refresh_token"] = tokens.create_refresh_token(grant)
    if "openid" in grant.scope.split():
        claims = tokens.build_id_token_claims(
            grant, iss="https://accounts.google.com", email_verified=True
        )
        token["id_token"] = tokens.sign_id_token(claims)
    return JsonResponse(token)


def list_certificates(request: HttpRequest) -> JsonResponse:
    public_key = tokens.get_signing_key().public_key()
    pem = public_key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
    return JsonResponse({tokens.KEY_ID: pem.decode()})


def is_offline_consent(grant: FakeGrant) -> bool:
    return grant.parameters["access_type"] == "offline" and "consent" in grant.parameters["prompt"]
