"""Describes the project's own field classes to drf-spectacular."""

from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction
from rest_framework.serializers import Serializer

from api.fields import ListField, UncheckedField


class StrictFieldExtension(OpenApiSerializerFieldExtension):
    target_class = "api.fields.StrictField"
    match_subclasses = True

    def map_serializer_field(self, auto_schema: AutoSchema, direction: Direction) -> dict[str, Any]:
        return self.describe_field(self.target, auto_schema, direction)

    def describe_field(
        self, field: Any, auto_schema: AutoSchema, direction: Direction
    ) -> dict[str, Any]:
        if isinstance(field, Serializer):
            return dict(auto_schema.resolve_serializer(field, direction).ref)
        if isinstance(field, UncheckedField):
            return self.describe_field(field.serializer_class(), auto_schema, direction)
        schema: dict[str, Any] = field.get_schema()
        if isinstance(field, ListField):
            schema["items"] = self.describe_field(field.child, auto_schema, direction)
        return schema
