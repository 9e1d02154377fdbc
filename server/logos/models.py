from django.db import models, transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver
from django.utils import timezone

from accounts.models import HEX_DIGEST_LENGTH, Account

LOGO_DIRECTORY = "logos"


class Logo(models.Model):
    account = models.OneToOneField(Account, on_delete=models.CASCADE)
    file = models.FileField(upload_to=LOGO_DIRECTORY)
    content_type = models.CharField(max_length=20)
    sha256 = models.CharField(max_length=HEX_DIGEST_LENGTH)
    uploaded_at = models.DateTimeField(default=timezone.now)


@receiver(post_delete, sender=Logo)
def delete_logo_file(instance: Logo, **kwargs: object) -> None:
    """Waits for the commit, so that a rollback does not leave a row without its file."""
    transaction.on_commit(lambda: instance.file.delete(save=False), robust=True)
