import uuid
from typing import ClassVar, Self

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

HEX_DIGEST_LENGTH = 64


class Account(AbstractBaseUser):
    """A workshop's owner. The inherited password is always unusable: sign-in is by code."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(unique=True)
    created_at = models.DateTimeField(default=timezone.now)
    # A new value tells every device that the server may have lost records.
    sync_epoch = models.UUIDField(default=uuid.uuid4)
    # The highest `changed_at` of the account's records.
    last_changed_at = models.DateTimeField(default=timezone.now)

    objects: ClassVar[BaseUserManager[Self]] = BaseUserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="account_email_lower_case", condition=models.Q(email=Lower("email"))
            )
        ]


class DeviceToken(models.Model):
    token_hash = models.CharField(max_length=HEX_DIGEST_LENGTH, unique=True)
    account = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="device_tokens")
    last_used_at = models.DateTimeField(default=timezone.now, db_index=True)


class SignInCode(models.Model):
    """The one valid code of an address, which need not have an account yet."""

    email_hmac = models.CharField(max_length=HEX_DIGEST_LENGTH, primary_key=True)
    code_hmac = models.CharField(max_length=HEX_DIGEST_LENGTH)
    failure_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)


class RateLimitCounter(models.Model):
    key_hmac = models.CharField(max_length=HEX_DIGEST_LENGTH, primary_key=True)
    count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)
