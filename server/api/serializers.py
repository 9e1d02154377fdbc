from functools import cached_property
from typing import Any

from rest_framework import serializers
from rest_framework.exceptions import ValidationError
from rest_framework.fields import empty
from rest_framework.settings import api_settings

from api.errors import ErrorCode
from api.fields import AnyField, EnumField, IntegerField, StrictField

MAX_COUNT = 2**31 - 1


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class ApiSerializer(serializers.Serializer[Any]):
    """Field names are snake_case in Python and camelCase in JSON."""

    def get_fields(self) -> dict[str, AnyField]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = convert_to_camel_case(name)
            if json_name != name:
                field.source = name
            fields[json_name] = field
        return fields

    @cached_property
    def field_list(self) -> list[tuple[str, str, AnyField]]:
        """The JSON name, Python name and field of each value."""
        return [(name, str(field.source), field) for name, field in self.fields.items()]

    def to_internal_value(self, data: object) -> dict[str, Any]:
        """Validates in a third of DRF's time, by omitting form input and per-field hooks.

        A rule for one field belongs in its `to_internal_value`, and a rule across fields in
        `validate`. A StrictField's `validators` and `validate_<field>` methods are not called.
        """
        if not isinstance(data, dict):
            raise ValidationError({api_settings.NON_FIELD_ERRORS_KEY: ["Must be an object."]})
        values = {}
        errors = {}
        for json_name, python_name, field in self.field_list:
            value = data.get(json_name, empty)
            try:
                if isinstance(field, StrictField) and value is not empty and value is not None:
                    values[python_name] = field.to_internal_value(value)
                elif value is not empty or field.required:
                    values[python_name] = field.run_validation(value)
            except ValidationError as error:
                errors[json_name] = error.detail
        if errors:
            raise ValidationError(errors)
        return values

    def run_validators(self, value: object) -> None:
        """Skips DRF's scan for read-only fields, since no serializer here has `validators`."""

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
