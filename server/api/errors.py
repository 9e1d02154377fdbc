from enum import StrEnum

from rest_framework import status
from rest_framework.exceptions import APIException


class ErrorCode(StrEnum):
    """Clients choose their own text by this code. The `detail` beside it is for developers."""

    INVALID_REQUEST = "invalidRequest"
    INVALID_EMAIL = "invalidEmail"
    INVALID_CODE = "invalidCode"
    INVALID_LOGO = "invalidLogo"
    NOT_AUTHENTICATED = "notAuthenticated"
    CSRF_FAILED = "csrfFailed"
    NOT_FOUND = "notFound"
    PAYLOAD_TOO_LARGE = "payloadTooLarge"
    TOO_MANY_REQUESTS = "tooManyRequests"
    MAIL_UNAVAILABLE = "mailUnavailable"
    DATABASE_UNAVAILABLE = "databaseUnavailable"
    SERVER_ERROR = "serverError"


class ApiError(APIException):
    status_code: int = status.HTTP_400_BAD_REQUEST
    error_code = ErrorCode.INVALID_REQUEST


class InvalidEmailError(ApiError):
    error_code = ErrorCode.INVALID_EMAIL
    default_detail = "email: Must be an e-mail address of at most 254 characters."


class InvalidCodeError(ApiError):
    error_code = ErrorCode.INVALID_CODE
    default_detail = "code: Is wrong, expired or already used."


class InvalidLogoError(ApiError):
    error_code = ErrorCode.INVALID_LOGO


class LengthRequiredError(ApiError):
    status_code = status.HTTP_411_LENGTH_REQUIRED
    default_detail = "A request with a body needs a valid Content-Length header."


class PayloadTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    error_code = ErrorCode.PAYLOAD_TOO_LARGE


class MailUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    error_code = ErrorCode.MAIL_UNAVAILABLE
    default_detail = "The mail server did not accept the message. Try again later."


class DatabaseUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    error_code = ErrorCode.DATABASE_UNAVAILABLE
    default_detail = "The database is unavailable. Try again later."
