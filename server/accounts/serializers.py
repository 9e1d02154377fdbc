from typing import Any

from rest_framework import serializers

from accounts.code_email_texts import TEXT_BY_LANGUAGE
from accounts.email_addresses import MAX_EMAIL_LENGTH, normalize_email
from api.errors import InvalidEmailError
from api.fields import BooleanField, EnumField, IdField, StrictField, TextField
from api.serializers import ApiSerializer


class EmailField(StrictField):
    def to_internal_value(self, data: object) -> str:
        if not isinstance(data, str):
            raise InvalidEmailError
        return normalize_email(data)

    def get_schema(self) -> dict[str, Any]:
        return {
            "type": "string",
            "format": "email",
            "maxLength": MAX_EMAIL_LENGTH,
            "example": "owner@example.com",
        }


class CodeField(TextField):
    def to_internal_value(self, data: object) -> str:
        # A pasted code can bring spaces or a line break with it.
        return "".join(super().to_internal_value(data).split())


class CodeRequestSerializer(ApiSerializer):
    email = EmailField()
    language = EnumField(
        list(TEXT_BY_LANGUAGE), required=False, help_text="Of the e-mail. English by default."
    )


class CredentialsSerializer(ApiSerializer):
    email = EmailField()
    code = CodeField(32, help_text="The six digits from the e-mail.")


class AccountSerializer(ApiSerializer):
    id = IdField()
    email = EmailField()


class TokenGrantSerializer(ApiSerializer):
    token = serializers.CharField(help_text="Send it as `Authorization: Bearer <token>`.")
    account = AccountSerializer()


class SessionSerializer(ApiSerializer):
    account = AccountSerializer(allow_null=True, help_text="Null when nobody is signed in.")


class SignOutRequestSerializer(ApiSerializer):
    everywhere = BooleanField(help_text="Also ends every other token and dashboard session.")
