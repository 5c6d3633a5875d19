"""The token handling that the fake Google and Microsoft servers share."""

import hashlib
import secrets
import time
from functools import cache
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from django.core import signing
from django.http import HttpRequest, JsonResponse
from django.utils.http import urlsafe_base64_encode

from dev.models import FakeGrant

TOKEN_LIFETIME_SECONDS = 3600
KEY_ID = "development"


def redeem_grant(request: HttpRequest) -> FakeGrant | None:
    """Return the grant that a token request proves, by refresh token or by code and PKCE."""
    if request.POST["grant_type"] == "refresh_token":
        return FakeGrant.objects.filter(id=request.POST["refresh_token"].split(".")[1]).first()
    verifier_digest = hashlib.sha256(request.POST["code_verifier"].encode()).digest()
    grants = FakeGrant.objects.filter(
        id=request.POST["code"],
        parameters__code_challenge=urlsafe_base64_encode(verifier_digest),
        parameters__redirect_uri=request.POST["redirect_uri"],
    )
    is_first_use = grants.filter(is_code_used=False).update(is_code_used=True)
    return grants.get() if is_first_use else None


def refuse_grant() -> JsonResponse:
    error = {"error": "invalid_grant", "error_description": "The grant is expired or revoked."}
    return JsonResponse(error, status=400)


def build_token_response(grant: FakeGrant) -> dict[str, Any]:
    lookup = {"id": str(grant.id), "access_token_version": grant.access_token_version}
    return {
        "token_type": "Bearer",
        "access_token": signing.dumps(lookup),
        "expires_in": TOKEN_LIFETIME_SECONDS,
        "scope": grant.scope,
    }


def create_refresh_token(grant: FakeGrant) -> str:
    return f"refresh.{grant.id}.{secrets.token_hex(4)}"


def build_id_token_claims(grant: FakeGrant, **provider_claims: Any) -> dict[str, Any]:
    issued_at = int(time.time())
    return {
        "aud": grant.parameters["client_id"],
        "nonce": grant.parameters["nonce"],
        "sub": hashlib.sha256(grant.address.encode()).hexdigest(),
        "email": grant.address,
        "iat": issued_at,
        "exp": issued_at + TOKEN_LIFETIME_SECONDS,
        **provider_claims,
        **grant.claim_overrides,
    }


def sign_id_token(claims: dict[str, Any]) -> str:
    return jwt.encode(claims, jwt.Key.load(get_signing_key(), "RS256"), headers={"kid": KEY_ID})


@cache
def get_signing_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def authenticate_request(request: HttpRequest) -> FakeGrant | None:
    access_token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    try:
        lookup = signing.loads(access_token, max_age=TOKEN_LIFETIME_SECONDS)
    except signing.BadSignature:
        return None
    return FakeGrant.objects.filter(**lookup).first()
