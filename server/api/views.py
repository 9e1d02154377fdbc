import re
from typing import Any

from django.utils.cache import add_never_cache_headers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from api.errors import LengthRequiredError, PayloadTooLargeError

CONTENT_LENGTH = re.compile("[0-9]{1,18}")


class ApiView(APIView):
    """Caps the request body before anything reads it, and keeps responses out of caches."""

    max_body_bytes = 4096

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        self.check_body_size(request)
        super().initial(request, *args, **kwargs)

    def check_body_size(self, request: Request) -> None:
        content_length = request.headers.get("Content-Length") or "0"
        # Django reads a chunked body as an empty one, which would give a misleading error.
        if "Transfer-Encoding" in request.headers or not CONTENT_LENGTH.fullmatch(content_length):
            raise LengthRequiredError
        if int(content_length) > self.max_body_bytes:
            raise PayloadTooLargeError(
                f"Content-Length {content_length} exceeds the limit of {self.max_body_bytes} bytes."
            )

    def finalize_response(
        self, request: Request, response: Response, *args: Any, **kwargs: Any
    ) -> Response:
        add_never_cache_headers(response)
        return super().finalize_response(request, response, *args, **kwargs)


class PublicApiView(ApiView):
    authentication_classes = ()
    permission_classes = ()
