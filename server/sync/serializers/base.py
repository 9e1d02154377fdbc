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

    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        """Reads a row of `QuerySet.values()` directly, as DRF's attribute lookup is slow."""
        return {
            json_name: None if (value := instance[name]) is None else field.to_representation(value)
            for json_name, name, field in self.field_list
        }


class DocumentSerializer(ApiSerializer):
    """For a value in a JSON column. It is stored with its JSON names and returned as it is."""

    def run_validation(self, data: Any = empty) -> dict[str, Any] | None:
        values = super().run_validation(data)
        if values is None:
            return None
        return {json_name: values[python_name] for json_name, python_name, _ in self.field_list}

    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        return instance
