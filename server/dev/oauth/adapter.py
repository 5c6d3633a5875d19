from io import BytesIO
from typing import Any

from django.http import HttpResponse
from requests import PreparedRequest, Response
from requests.adapters import HTTPAdapter
from urllib3 import HTTPResponse

from dev.oauth.routing import handle_request


class FakeProviderAdapter(HTTPAdapter):
    """An OAUTH_HTTP_ADAPTER that answers for Google and Microsoft in this process."""

    def send(self, request: PreparedRequest, *args: Any, **options: Any) -> Response:
        response = self.get_response(request)
        raw_response = HTTPResponse(
            BytesIO(response.content),
            headers=dict(response.headers),
            status=response.status_code,
            preload_content=False,
        )
        return self.build_response(request, raw_response)

    def get_response(self, request: PreparedRequest) -> HttpResponse:
        return handle_request(
            method=str(request.method),
            url=str(request.url),
            headers=request.headers,
            body=request.body,
        )
