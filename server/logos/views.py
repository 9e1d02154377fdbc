from django.http import HttpResponse
from django.urls import reverse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_account
from api.fields import HashField
from api.serializers import ApiSerializer, describe_errors
from api.views import ApiView
from logos.images import MAX_LOGO_BYTES
from logos.models import Logo
from logos.storage import replace_logo


class StoredLogoSerializer(ApiSerializer):
    url = serializers.URLField(help_text="Serves the logo to its owner only.")
    hash = HashField(help_text="SHA-256 of the stored bytes.")


class LogoView(ApiView):
    max_body_bytes = MAX_LOGO_BYTES

    @extend_schema(
        operation_id="getLogo",
        responses={(200, "image/*"): OpenApiTypes.BINARY, **describe_errors(401, 404)},
    )
    def get(self, request: Request) -> HttpResponse:
        """Returns the account's logo. The `ETag` header is its SHA-256."""
        try:
            logo = Logo.objects.get(account=get_account(request))
            with logo.file.open() as file:
                content = file.read()
        except (Logo.DoesNotExist, FileNotFoundError):
            raise NotFound("The account has no logo.") from None
        headers = {"ETag": f'"{logo.sha256}"'}
        return HttpResponse(content, content_type=logo.content_type, headers=headers)

    @extend_schema(
        operation_id="putLogo",
        request={"application/octet-stream": OpenApiTypes.BINARY},
        responses={200: StoredLogoSerializer, **describe_errors(400, 401, 403, 413)},
    )
    def put(self, request: Request) -> Response:
        """Replaces the logo with the body: a PNG or JPEG of at most 2 MiB and 25 megapixels."""
        logo = replace_logo(get_account(request), request.body)
        stored_logo = {"url": request.build_absolute_uri(reverse("logo")), "hash": logo.sha256}
        return Response(StoredLogoSerializer(stored_logo).data)
