from django.conf import settings
from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_account
from api.serializers import describe_errors
from api.views import ApiView
from logos.storage import find_logo
from sync.pull import INITIAL_CURSOR, read_page
from sync.push import store_records
from sync.serializers.messages import (
    PullQuerySerializer,
    PullResponseSerializer,
    PushQuerySerializer,
    PushRequestSerializer,
    PushResponseSerializer,
)
from sync.validation import validate_records


@method_decorator(gzip_page, name="dispatch")
class SyncView(ApiView):
    max_body_bytes = settings.DATA_UPLOAD_MAX_MEMORY_SIZE

    @extend_schema(
        operation_id="pullChanges",
        parameters=[PullQuerySerializer],
        responses={200: PullResponseSerializer, **describe_errors(400, 401)},
    )
    def get(self, request: Request) -> Response:
        """Returns up to 500 records that reached the server after `since`, oldest first."""
        account = get_account(request)
        query = PullQuerySerializer.parse(request.query_params.dict())
        page = read_page(account, query.get("since", INITIAL_CURSOR))
        logo = find_logo(account)
        body = {
            **page.records,
            "next_cursor": page.next_cursor,
            "has_more": page.remaining_count > 0,
            "remaining_count": page.remaining_count,
            "sync_epoch": account.sync_epoch,
            "logo_hash": logo.sha256 if logo else None,
        }
        return Response(PullResponseSerializer(body).data)

    @extend_schema(
        operation_id="pushChanges",
        parameters=[PushQuerySerializer],
        request=PushRequestSerializer,
        responses={200: PushResponseSerializer, **describe_errors(400, 401, 403, 413)},
    )
    def post(self, request: Request) -> Response:
        """Stores each valid record whose `updatedAt` is later than the stored version's."""
        query = PushQuerySerializer.parse(request.query_params.dict())
        records, rejections = validate_records(PushRequestSerializer.parse(request.data))
        superseded = store_records(get_account(request), records, query.get("since"))
        body = {"superseded": superseded, "rejected": rejections}
        return Response(PushResponseSerializer(body).data)
