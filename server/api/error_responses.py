"""Gives every error one JSON shape: `{code, detail, retryAfterSeconds?}`."""

import logging
from collections.abc import Iterator
from typing import Any

from django.db import OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions, status
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from api.errors import ApiError, DatabaseUnavailableError, ErrorCode

logger = logging.getLogger(__name__)

ERROR_CODE_BY_STATUS = {
    401: ErrorCode.NOT_AUTHENTICATED,
    # The CSRF check is the only source of a 403, because there are no roles.
    403: ErrorCode.CSRF_FAILED,
    404: ErrorCode.NOT_FOUND,
    429: ErrorCode.TOO_MANY_REQUESTS,
}


def flatten_errors(detail: object, path: tuple[str, ...] = ()) -> Iterator[str]:
    """Yields DRF's nested errors as lines such as `jobs.0.plates: Must be an integer.`"""
    if isinstance(detail, dict):
        for key, child in detail.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            yield from flatten_errors(child, (*path, str(key)) if is_field else path)
    elif isinstance(detail, list):
        for child in detail:
            yield from flatten_errors(child, path)
    else:
        yield f"{'.'.join(path)}: {detail}" if path else str(detail)


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, OperationalError):
        logger.error("Database operation failed: %s", error)
        error = DatabaseUnavailableError()
    response = exception_handler(error, context)
    if response is None or not isinstance(error, exceptions.APIException):
        return response

    if isinstance(error, ApiError):
        code = error.error_code
    else:
        code = ERROR_CODE_BY_STATUS.get(response.status_code, ErrorCode.INVALID_REQUEST)
    response.data = {"code": code, "detail": " ".join(flatten_errors(error.detail))}
    if "Retry-After" in response:
        response.data["retryAfterSeconds"] = int(response["Retry-After"])
    return response


def respond_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    detail = f"The request was refused: {type(exception).__name__}."
    body = {"code": ErrorCode.INVALID_REQUEST, "detail": detail}
    return JsonResponse(body, status=status.HTTP_400_BAD_REQUEST)


def respond_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = {"code": ErrorCode.NOT_FOUND, "detail": "Nothing is served at this path."}
    return JsonResponse(body, status=status.HTTP_404_NOT_FOUND)


def respond_server_error(request: HttpRequest) -> JsonResponse:
    body = {"code": ErrorCode.SERVER_ERROR, "detail": "The server failed. Its log has the cause."}
    return JsonResponse(body, status=status.HTTP_500_INTERNAL_SERVER_ERROR)
