import hashlib
import secrets
from datetime import timedelta

from django.utils import timezone

from accounts.models import Account, DeviceToken

TOKEN_BYTE_COUNT = 32
TOKEN_IDLE_LIFETIME = timedelta(days=180)
# Saves a write on nearly every request.
LAST_USE_RESOLUTION = timedelta(hours=1)


def hash_token(token: str) -> str:
    """A token is too long to guess, so its hash needs no key and survives a new SECRET_KEY."""
    return hashlib.sha256(token.encode()).hexdigest()


def issue_token(account: Account) -> str:
    token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    DeviceToken.objects.create(account=account, token_hash=hash_token(token))
    return token


def find_valid_token(token: str) -> DeviceToken | None:
    return (
        DeviceToken.objects.select_related("account")
        .filter(token_hash=hash_token(token), last_used_at__gt=timezone.now() - TOKEN_IDLE_LIFETIME)
        .first()
    )


def record_token_use(device_token: DeviceToken) -> None:
    now = timezone.now()
    if now - device_token.last_used_at >= LAST_USE_RESOLUTION:
        DeviceToken.objects.filter(pk=device_token.pk).update(last_used_at=now)
