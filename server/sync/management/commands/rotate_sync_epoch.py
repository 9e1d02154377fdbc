from typing import Any

from django.contrib.postgres.functions import RandomUUID
from django.core.management.base import BaseCommand

from accounts.models import Account


class Command(BaseCommand):
    help = "Makes every device upload all its records again. Run it after a database restore."

    def handle(self, *args: Any, **options: Any) -> None:
        account_count = Account.objects.update(sync_epoch=RandomUUID())
        self.stdout.write(f"Accounts with a new sync epoch: {account_count}")
