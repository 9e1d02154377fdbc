from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from api.fields import EnumField
from api.serializers import ApiSerializer, describe_errors
from api.views import PublicApiView


class HealthSerializer(ApiSerializer):
    status = EnumField(["ok"])


class HealthView(PublicApiView):
    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, **describe_errors(503)}
    )
    def get(self, request: Request) -> Response:
        """Succeeds when the server can query its database."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})
