from typing import Any

from rest_framework import serializers

from api.errors import ErrorCode
from api.fields import EnumField, IntegerField

MAX_COUNT = 2**31 - 1


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class ApiSerializer(serializers.Serializer[Any]):
    """Field names are snake_case in Python and camelCase in JSON."""

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = convert_to_camel_case(name)
            if json_name != name:
                field.source = name
            fields[json_name] = field
        return fields

    @classmethod
    def parse(cls, data: object) -> dict[str, Any]:
        """Returns the validated values, or raises ValidationError."""
        values: dict[str, Any] = cls().run_validation(data)
        return values


class ErrorSerializer(ApiSerializer):
    code = EnumField(list(ErrorCode))
    detail = serializers.CharField(help_text="The cause, in English, for developers.")
    retry_after_seconds = IntegerField(0, MAX_COUNT, required=False)


def describe_errors(*status_codes: int) -> dict[int, type[ApiSerializer]]:
    return dict.fromkeys(status_codes, ErrorSerializer)
