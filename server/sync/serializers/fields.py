"""The counterpart of core/src/records/field-schemas.ts."""

import re
from datetime import UTC, date, datetime
from functools import partial
from typing import Any

from rest_framework.exceptions import ValidationError

from api.fields import DecimalField, PatternField, StrictField, TextField
from sync.models import MAX_NAME_LENGTH

MAX_AMOUNT = 1_000_000_000
DATE_PATTERN = "(19|2[0-9])[0-9]{2}-[0-9]{2}-[0-9]{2}"
# What JavaScript's `trim` removes. Python's `strip` has a different set.
JAVASCRIPT_WHITE_SPACE = (
    "\t\n\v\f\r \xa0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
PAYMENT_LINK_PATTERN = re.compile(
    r"https://[a-z0-9-]+(\.[a-z0-9-]+)+(:[0-9]{1,5})?([/?#][^\0- \x7f-\xa0]*)?",
    re.ASCII | re.IGNORECASE,
)

AmountField = partial(DecimalField, 0, MAX_AMOUNT, help_text="In the currency's major unit.")
PercentageField = partial(DecimalField, 0, 1000, help_text="In percent.")
SharePercentageField = partial(DecimalField, 0, 100, help_text="In percent.")
GramsField = partial(DecimalField, 0, 100_000, help_text="In grams.")
OptionalNameField = partial(TextField, MAX_NAME_LENGTH)


class NameField(TextField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(MAX_NAME_LENGTH, **kwargs)

    def to_internal_value(self, data: object) -> str:
        name = super().to_internal_value(data)
        if not name.strip(JAVASCRIPT_WHITE_SPACE):
            raise ValidationError("Must not be blank.")
        return name

    def get_schema(self) -> dict[str, Any]:
        return {**super().get_schema(), "minLength": 1}


class PaymentLinkField(TextField):
    def to_internal_value(self, data: object) -> str:
        url = super().to_internal_value(data)
        if url and not PAYMENT_LINK_PATTERN.fullmatch(url):
            raise ValidationError("Must be empty or an https URL.")
        return url


class ColourField(PatternField):
    pattern = re.compile("#[0-9a-f]{6}")
    example = "#1a73e8"


class CurrencyField(PatternField):
    pattern = re.compile("[A-Z]{3}")
    example = "EUR"


class DateField(PatternField):
    """Stays a string, which both a date column and a JSON column accept."""

    pattern = re.compile(DATE_PATTERN)
    example = "2027-03-22"

    def to_internal_value(self, data: object) -> str:
        text: str = super().to_internal_value(data)
        try:
            date.fromisoformat(text)
        except ValueError:
            raise ValidationError("Must be a date that exists.") from None
        return text

    def to_representation(self, value: date) -> str:
        return value.isoformat()


class TimestampField(PatternField):
    """UTC with exactly three decimals, because devices compare timestamps as strings."""

    pattern = re.compile(rf"{DATE_PATTERN}T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{{3}}Z")
    example = "2027-03-15T12:00:00.000Z"

    def to_internal_value(self, data: object) -> datetime:
        try:
            return datetime.fromisoformat(super().to_internal_value(data))
        except ValueError:
            raise ValidationError("Must be on a date that exists.") from None

    def to_representation(self, value: datetime) -> str:
        return format_utc(value, "milliseconds")


class CursorField(StrictField):
    """A `changed_at` value with its microseconds."""

    def to_internal_value(self, data: str) -> datetime:
        try:
            cursor = datetime.fromisoformat(data)
            if cursor.tzinfo is not None:
                return cursor.astimezone(UTC)
        except (ValueError, OverflowError):
            pass
        raise ValidationError("Must be a nextCursor value, or an ISO 8601 time with an offset.")

    def to_representation(self, value: datetime) -> str:
        return format_utc(value, "microseconds")

    def get_schema(self) -> dict[str, Any]:
        return {"type": "string", "example": "2027-03-15T12:00:00.123456Z"}


def format_utc(value: datetime, timespec: str) -> str:
    return value.astimezone(UTC).isoformat(timespec=timespec).replace("+00:00", "Z")
