"""Google's token and certificate endpoints."""

from functools import cache

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from django.http import HttpRequest, JsonResponse

from dev.models import FakeGrant
from dev.oauth import tokens

KEY_ID = "development"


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
        token["id_token"] = jwt.encode(claims, get_signing_key(), "RS256", {"kid": KEY_ID})
    return JsonResponse(token)


def list_certificates(request: HttpRequest) -> JsonResponse:
    public_key = get_signing_key().public_key()
    pem = public_key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
    return JsonResponse({KEY_ID: pem.decode()})


def is_offline_consent(grant: FakeGrant) -> bool:
    return grant.parameters["access_type"] == "offline" and "consent" in grant.parameters["prompt"]


@cache
def get_signing_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)
