"""Fields that accept what the app's zod schemas accept, and nothing else.

DRF's own fields are made for HTML forms: they trim text and convert "1" to 1 and 1 to true.
"""

import re
from collections.abc import Sequence
from typing import Any, ClassVar
from uuid import UUID

from rest_framework import serializers
from rest_framework.exceptions import ValidationError
from rest_framework.fields import empty

MAX_DECIMALS = 4
# PostgreSQL stores neither NUL nor a surrogate. JSON parsing has already joined valid pairs.
UNSTORABLE_CHARACTER = re.compile("[\0\ud800-\udfff]")

AnyField = serializers.Field[Any, Any, Any, Any]


class StrictField(AnyField):
    def get_schema(self) -> dict[str, Any]:
        """Returns the field's OpenAPI schema."""
        raise NotImplementedError

    def to_representation(self, value: Any) -> Any:
        return value


class BooleanField(StrictField):
    def to_internal_value(self, data: object) -> bool:
        if not isinstance(data, bool):
            raise ValidationError("Must be true or false.")
        return data

    def get_schema(self) -> dict[str, Any]:
        return {"type": "boolean"}


class NumberField(StrictField):
    def __init__(self, minimum: float, maximum: float, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.minimum = minimum
        self.maximum = maximum

    def to_internal_value(self, data: Any) -> float:
        # `isinstance` would let a bool pass as an int. NaN and infinity fail the comparison.
        if type(data) not in (int, float) or not self.minimum <= data <= self.maximum:
            raise ValidationError(f"Must be a number from {self.minimum} to {self.maximum}.")
        number: float = data
        return number

    def get_schema(self) -> dict[str, Any]:
        return {"type": "number", "minimum": self.minimum, "maximum": self.maximum}


class DecimalField(NumberField):
    def to_internal_value(self, data: object) -> float:
        number = super().to_internal_value(data)
        if round(number, MAX_DECIMALS) != number:
            raise ValidationError(f"Must have at most {MAX_DECIMALS} decimals.")
        return number


class IntegerField(NumberField):
    def to_internal_value(self, data: object) -> int:
        # JavaScript cannot tell 1.0 from 1, so both are integers.
        number = super().to_internal_value(data)
        if int(number) != number:
            raise ValidationError("Must be an integer.")
        return int(number)

    def get_schema(self) -> dict[str, Any]:
        return {**super().get_schema(), "type": "integer"}


class TextField(StrictField):
    """`max_length` counts code points, as zod does."""

    def __init__(self, max_length: int, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.max_length = max_length

    def to_internal_value(self, data: object) -> str:
        if not isinstance(data, str) or len(data) > self.max_length:
            raise ValidationError(f"Must be a string of at most {self.max_length} characters.")
        if UNSTORABLE_CHARACTER.search(data):
            raise ValidationError("Must not contain NUL or an unpaired surrogate.")
        return data

    def get_schema(self) -> dict[str, Any]:
        return {"type": "string", "maxLength": self.max_length}


class EnumField(StrictField):
    def __init__(self, values: Sequence[str], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.values = [str(value) for value in values]

    def to_internal_value(self, data: object) -> str:
        if not isinstance(data, str) or data not in self.values:
            raise ValidationError(f"Must be one of: {', '.join(self.values)}.")
        return data

    def get_schema(self) -> dict[str, Any]:
        return {"type": "string", "enum": self.values}


class PatternField(StrictField):
    """A string that matches `pattern` in full. The pattern is also valid in JavaScript."""

    pattern: ClassVar[re.Pattern[str]]
    example: ClassVar[str]

    def to_internal_value(self, data: object) -> Any:
        if not isinstance(data, str) or not self.pattern.fullmatch(data):
            raise ValidationError(f"Must be a string in the format {self.example}.")
        return data

    def get_schema(self) -> dict[str, Any]:
        return {"type": "string", "pattern": f"^{self.pattern.pattern}$", "example": self.example}


class IdField(PatternField):
    pattern = re.compile("[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
    example = "3f2b8c1e-5a47-4d09-9b6e-0c71d2a4e858"

    def to_representation(self, value: UUID) -> str:
        return str(value)


class HashField(PatternField):
    """A SHA-256 digest in lower-case hexadecimal."""

    pattern = re.compile("[0-9a-f]{64}")
    example = "e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855"


class ListField(StrictField):
    def __init__(
        self,
        child: AnyField,
        min_length: int = 0,
        max_length: int | None = None,
        **kwargs: Any,
    ) -> None:
        super().__init__(**kwargs)
        self.child = child
        self.min_length = min_length
        self.max_length = max_length

    def to_internal_value(self, data: object) -> list[Any]:
        if not isinstance(data, list):
            raise ValidationError("Must be an array.")
        if len(data) < self.min_length:
            raise ValidationError(f"Must have a length of at least {self.min_length}.")
        if self.max_length is not None and len(data) > self.max_length:
            raise ValidationError(f"Must have a length of at most {self.max_length}.")
        items = []
        for index, item in enumerate(data):
            # Stopping at the first invalid item bounds the size of the error.
            try:
                items.append(self.child.run_validation(item))
            except ValidationError as error:
                raise ValidationError({str(index): error.detail}) from None
        return items

    def to_representation(self, value: list[Any]) -> list[Any]:
        return [self.child.to_representation(item) for item in value]

    def get_schema(self) -> dict[str, Any]:
        schema: dict[str, Any] = {"type": "array"}
        if self.min_length:
            schema["minItems"] = self.min_length
        if self.max_length is not None:
            schema["maxItems"] = self.max_length
        return schema


class UncheckedField(StrictField):
    """Has the schema of `serializer_class`, but leaves validation to the caller."""

    def __init__(self, serializer_class: type[serializers.Serializer[Any]], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.serializer_class = serializer_class

    def run_validation(self, data: object = empty) -> object:
        return data

    def to_internal_value(self, data: object) -> object:
        return data
