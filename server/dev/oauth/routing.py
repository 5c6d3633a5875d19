"""Routes requests for Google's and Microsoft's hosts to the fake endpoints."""

from collections.abc import Callable, Mapping
from email import message_from_bytes
from typing import Any

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.test import RequestFactory
from django.urls import Resolver404, URLPattern, path, resolve

from dev.oauth import gmail, google_accounts, graph, microsoft_accounts
from dev.oauth.tokens import authenticate_request

GMAIL_HOST = "gmail.googleapis.com"
GMAIL = f"{GMAIL_HOST}/gmail/v1/users/me"
GRAPH = "graph.microsoft.com/v1.0/me"
MICROSOFT_LOGIN = "login.microsoftonline.com/common"
BATCH_BOUNDARY = "batch_boundary"


class RefusedRequestError(Exception):
    """The request is not a known read, so it could write mail. No client code catches this."""


def handle_request(*, method: str, url: str, headers: Mapping[str, Any], body: Any) -> HttpResponse:
    request = RequestFactory().generic(
        method,
        url.removeprefix("https:/"),
        data=body or "",
        content_type=headers.get("Content-Type"),
        headers={"Authorization": headers.get("Authorization", "")},
    )
    try:
        match = resolve(request.path, urlconf=__name__)
    except Resolver404:
        raise RefusedRequestError(f"Unknown endpoint: method={method} url={url}") from None
    return match.func(request, **match.kwargs)


def handle_gmail_batch(request: HttpRequest) -> HttpResponse:
    content_type = f"Content-Type: {request.headers['Content-Type']}\r\n\r\n"
    _, *parts = message_from_bytes(content_type.encode() + request.body).walk()
    lines = []
    for part in parts:
        method, target, _ = str(part.get_payload()).split(maxsplit=2)
        response = handle_request(
            method=method, url=f"https://{GMAIL_HOST}{target}", headers=request.headers, body=""
        )
        lines += [
            f"--{BATCH_BOUNDARY}",
            "Content-Type: application/http",
            f"Content-ID: <response-{part['Content-ID'].lstrip('<')}",
            "",
            f"HTTP/1.1 {response.status_code} {response.reason_phrase}",
            response.serialize().decode(),
        ]
    return HttpResponse(
        "\r\n".join([*lines, f"--{BATCH_BOUNDARY}--"]),
        content_type=f"multipart/mixed; boundary={BATCH_BOUNDARY}",
    )


def route_mail_read(route: str, view: Callable[..., HttpResponse]) -> URLPattern:
    """Route GET requests with a valid access token to `view`, which also receives the grant."""

    def handle_read(request: HttpRequest, **arguments: Any) -> HttpResponse:
        if request.method != "GET":
            raise RefusedRequestError(f"Mail write: method={request.method} path={request.path}")
        grant = authenticate_request(request)
        if grant is None:
            return JsonResponse({"error": {"message": "Invalid access token"}}, status=401)
        return view(request, grant, **arguments)

    return path(route, handle_read)


urlpatterns = [
    path("oauth2.googleapis.com/token", google_accounts.issue_token),
    path("www.googleapis.com/oauth2/v1/certs", google_accounts.list_certificates),
    path(f"{GMAIL_HOST}/batch", handle_gmail_batch),
    route_mail_read(f"{GMAIL}/profile", gmail.get_profile),
    route_mail_read(f"{GMAIL}/history", gmail.list_history),
    route_mail_read(f"{GMAIL}/messages", gmail.list_messages),
    route_mail_read(f"{GMAIL}/messages/<int:message_id>", gmail.get_message),
    path(
        f"{MICROSOFT_LOGIN}/v2.0/.well-known/openid-configuration",
        microsoft_accounts.get_configuration,
    ),
    path(f"{MICROSOFT_LOGIN}/oauth2/v2.0/token", microsoft_accounts.issue_token),
    route_mail_read(f"{GRAPH}/mailFolders", graph.list_folders),
    route_mail_read(f"{GRAPH}/mailFolders/<name>", graph.get_well_known_folder),
    route_mail_read(f"{GRAPH}/mailFolders/<parent_id>/childFolders", graph.list_folders),
    route_mail_read(f"{GRAPH}/mailFolders/<folder_id>/messages/delta", graph.list_delta),
    route_mail_read(f"{GRAPH}/messages", graph.list_messages),
    route_mail_read(f"{GRAPH}/messages/<int:message_id>/$value", graph.get_mime_content),
]
