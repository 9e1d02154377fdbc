import hashlib
import uuid
from datetime import timedelta

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from accounts.authentication import lock_account
from accounts.models import Account
from logos.images import detect_content_type
from logos.models import LOGO_DIRECTORY, Logo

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


def delete_orphaned_files() -> int:
    """Deletes the files that a failed transaction or a restore left without a row."""
    if not default_storage.exists(LOGO_DIRECTORY):
        return 0
    _, file_names = default_storage.listdir(LOGO_DIRECTORY)
    stored_paths = {f"{LOGO_DIRECTORY}/{file_name}" for file_name in file_names}
    cutoff = timezone.now() - UNUSED_LOGO_LIFETIME
    orphaned_paths = [
        path
        for path in stored_paths.difference(Logo.objects.values_list("file", flat=True))
        if default_storage.get_modified_time(path) <= cutoff
    ]
    for path in orphaned_paths:
        default_storage.delete(path)
    return len(orphaned_paths)
