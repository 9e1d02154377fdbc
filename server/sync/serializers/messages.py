"""The requests and responses of /sync."""

from typing import Any

from rest_framework import serializers

from api.fields import (
    BooleanField,
    EnumField,
    HashField,
    IdField,
    IntegerField,
    ListField,
    TextField,
    UncheckedField,
)
from api.serializers import MAX_COUNT, ApiSerializer
from sync.collections import COLLECTIONS
from sync.serializers.fields import CursorField
from sync.serializers.orders import OrderSerializer
from sync.serializers.workshop import (
    BusinessProfileSerializer,
    HardwareItemSerializer,
    MaterialSerializer,
    PrinterSerializer,
)


class RecordListsSerializer(ApiSerializer):
    """Records by collection, deleted ones included."""

    profile = BusinessProfileSerializer(allow_null=True)
    printers = ListField(PrinterSerializer())
    materials = ListField(MaterialSerializer())
    hardware = ListField(HardwareItemSerializer())
    orders = ListField(OrderSerializer())

    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        # The server treats the profile as a list of at most one record, like any collection.
        profile = next(iter(instance["profile"]), None)
        return super().to_representation({**instance, "profile": profile})


class PullQuerySerializer(ApiSerializer):
    since = CursorField(
        required=False, help_text="The previous page's nextCursor. Omit it to get every record."
    )


class PullResponseSerializer(RecordListsSerializer):
    """One page of changes."""

    next_cursor = CursorField(help_text="Opaque. Store it after the page's records.")
    has_more = BooleanField()
    remaining_count = IntegerField(0, MAX_COUNT, help_text="Records after this page.")
    sync_epoch = IdField(help_text="Differs between accounts, and after a database restore.")
    logo_hash = HashField(allow_null=True, help_text="SHA-256 of the logo that the server holds.")


class PushQuerySerializer(ApiSerializer):
    since = CursorField(
        required=False,
        help_text="The device's cursor. A record stored after it is returned, not overwritten.",
    )


class PushRequestSerializer(ApiSerializer):
    """At most 500 records and 10 MiB in all. Each record is validated on its own."""

    profile = UncheckedField(BusinessProfileSerializer, required=False, allow_null=True)
    printers = ListField(UncheckedField(PrinterSerializer))
    materials = ListField(UncheckedField(MaterialSerializer))
    hardware = ListField(UncheckedField(HardwareItemSerializer))
    orders = ListField(UncheckedField(OrderSerializer))

    def validate(self, attrs: dict[str, Any]) -> dict[str, list[object]]:
        profile = attrs.get("profile")
        return {**attrs, "profile": [] if profile is None else [profile]}


class RejectionSerializer(ApiSerializer):
    """A record that failed validation and was not stored."""

    type = EnumField([collection.name for collection in COLLECTIONS])
    id = TextField(64, help_text="As it was sent. Empty when it was missing or unusable.")
    errors = serializers.ListField(  # type: ignore[assignment]
        child=serializers.CharField(), help_text="Such as `jobs.0.plates: Must be an integer.`"
    )


class PushResponseSerializer(ApiSerializer):
    """Every pushed record that is in neither list has been stored."""

    superseded = RecordListsSerializer(
        help_text="The stored version of each pushed record that did not replace it."
    )
    rejected = ListField(RejectionSerializer())
