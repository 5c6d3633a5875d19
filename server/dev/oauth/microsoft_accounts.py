"""Microsoft's discovery and token endpoints."""

import json
from uuid import NAMESPACE_DNS, uuid5

from django.http import HttpRequest, JsonResponse
from django.utils.http import urlsafe_base64_encode

from dev.oauth import tokens

LOGIN_URL = "https://login.microsoftonline.com"
PERSONAL_ACCOUNTS_TENANT_ID = "9188040d-6c67-4c5b-b112-36a304b66dad"


def get_configuration(request: HttpRequest) -> JsonResponse:
    return JsonResponse(
        {
            "issuer": f"{LOGIN_URL}/{{tenantid}}/v2.0",
            "authorization_endpoint": f"{LOGIN_URL}/common/oauth2/v2.0/authorize",
            "token_endpoint": f"{LOGIN_URL}/common/oauth2/v2.0/token",
        }
    )


def issue_token(request: HttpRequest) -> JsonResponse:
    grant = tokens.redeem_grant(request)
    if grant is None:
        return tokens.refuse_grant()
    claims = tokens.build_id_token_claims(
        grant,
        iss=f"{LOGIN_URL}/{PERSONAL_ACCOUNTS_TENANT_ID}/v2.0",
        tid=PERSONAL_ACCOUNTS_TENANT_ID,
        oid=str(uuid5(NAMESPACE_DNS, grant.address)),
        preferred_username=grant.address,
    )
    client_info = json.dumps({"uid": claims["oid"], "utid": claims["tid"]})
    return JsonResponse(
        {
            **tokens.build_token_response(grant),
            "refresh_token": tokens.create_refresh_token(grant),
            "id_token": tokens.sign_id_token(claims),
            "client_info": urlsafe_base64_encode(client_info.encode()),
        }
    )
