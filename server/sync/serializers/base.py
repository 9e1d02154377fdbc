from typing import Any

from rest_framework.fields import empty

from api.fields import BooleanField, IdField
from api.serializers import ApiSerializer
from sync.serializers.fields import TimestampField


class RecordSerializer(ApiSerializer):
    id = IdField()
    created_at = TimestampField()
    updated_at = TimestampField(help_text="By the device's clock. The latest version wins.")
    updated_by = IdField(help_text="The device that made this version.")
    deleted = BooleanField()


class DocumentSerializer(ApiSerializer):
    """For a value in a JSON column. It is stored with its JSON names and returned as it is."""

    def run_validation(self, data: Any = empty) -> dict[str, Any] | None:
        values = super().run_validation(data)
        if values is None:
            return None
        return {json_name: values[field.source] for json_name, field in self.fields.items()}

    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        return instance
