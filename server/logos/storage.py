import hashlib
import uuid
from datetime import timedelta

from django.core.files.base import ContentFile
from django.db import transaction

from accounts.authentication import lock_account
from accounts.models import Account
from logos.images import detect_content_type
from logos.models import Logo

# A device may upload its logo well before the profile that names it.
UNUSED_LOGO_LIFETIME = timedelta(days=7)


def replace_logo(account: Account, content: bytes) -> Logo:
    """Stores the bytes unchanged, because devices identify a logo by their hash."""
    content_type = detect_content_type(content)
    with transaction.atomic():
        lock_account(account)
        Logo.objects.filter(account=account).delete()
        return Logo.objects.create(
            account=account,
            file=ContentFile(content, name=uuid.uuid4().hex),
            content_type=content_type,
            sha256=hashlib.sha256(content).hexdigest(),
        )


def find_logo(account: Account) -> Logo | None:
    """A logo whose file is lost, as after a restore, counts as absent, so a device uploads it."""
    logo = Logo.objects.filter(account=account).first()
    return logo if logo is not None and logo.file.storage.exists(str(logo.file)) else None
