"""The API's one error format: {code, message, fields}. The app shows `message` to the user."""

from typing import Any, TypedDict

from django.core.exceptions import RequestDataTooBig
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions, status
from rest_framework.response import Response

from flipcrate.api.casing import to_camel_case


class ErrorBody(TypedDict):
    code: str
    message: str
    fields: dict[str, str]


class RequestError(exceptions.APIException):
    """A refusal worded for the user. `field` is the snake_case input that it concerns."""

    status_code: int = status.HTTP_400_BAD_REQUEST
    default_code = "invalid"

    def __init__(self, message: str, *, code: str | None = None, field: str | None = None) -> None:
        super().__init__(message, code)
        self.field = field


class PlanLimitError(RequestError):
    """The app answers this error by opening the Plan screen with the message."""

    status_code = status.HTTP_402_PAYMENT_REQUIRED
    default_code = "plan_limit"


class NotAllowedError(RequestError):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "not_allowed"


class TooLargeError(RequestError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "too_large"


class BodyTooLargeError(TooLargeError):
    def __init__(self) -> None:
        super().__init__("That request is too large to send.")


class RateLimitError(RequestError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    default_code = "rate_limit"


class UnavailableError(RequestError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "unavailable"


def list_messages(detail: Any) -> list[str]:
    """Flatten DRF's nested error detail."""
    if isinstance(detail, dict):
        return list_messages(list(detail.values()))
    if isinstance(detail, list):
        return [message for entry in detail for message in list_messages(entry)]
    return [str(detail)]


def build_error_body(error: exceptions.APIException) -> ErrorBody:
    message = list_messages(error.detail)[0]
    fields = {}
    if isinstance(error, exceptions.ValidationError) and isinstance(error.detail, dict):
        fields = {name: list_messages(detail)[0] for name, detail in error.detail.items()}
    if isinstance(error, RequestError) and error.field:
        fields = {to_camel_case(error.field): message}
    code = getattr(error.detail, "code", error.default_code)
    return {"code": code, "message": message, "fields": fields}


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, Http404):
        error = exceptions.NotFound()
    if isinstance(error, RequestDataTooBig):
        error = BodyTooLargeError()
    if not isinstance(error, exceptions.APIException):
        return None
    auth_header = getattr(error, "auth_header", None)
    headers = {"WWW-Authenticate": auth_header} if auth_header else {}
    return Response(build_error_body(error), status=error.status_code, headers=headers)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body(exceptions.NotFound()), status=status.HTTP_404_NOT_FOUND)
