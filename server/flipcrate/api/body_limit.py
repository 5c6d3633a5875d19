"""Django's ASGI handler stores a whole request body before any view can refuse it."""

import json
from collections.abc import Awaitable, Callable
from typing import Any

from flipcrate.api.errors import BodyTooLargeError, RequestError, build_error_body

AsgiApplication = Callable[[Any, Any, Any], Awaitable[None]]

# Admits the largest label upload. Views apply their own, lower limits.
MAX_BODY_BYTE_COUNT = 11 * 1024 * 1024


def limit_body_size(application: AsgiApplication) -> AsgiApplication:
    """Wrap `application` so that it never receives a body above MAX_BODY_BYTE_COUNT."""

    async def handle_request(scope: Any, receive: Any, send: Any) -> None:
        headers = dict(scope["headers"])
        if b"transfer-encoding" in headers:
            await send_error(send, RequestError("A request body needs a Content-Length header."))
        elif int(headers.get(b"content-length", 0)) > MAX_BODY_BYTE_COUNT:
            await send_error(send, BodyTooLargeError())
        else:
            await application(scope, receive, send)

    return handle_request


async def send_error(send: Any, error: RequestError) -> None:
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(build_error_body(error)).encode()})
