from typing import Any

from django.contrib.sessions.models import Session
from django.core.management.base import BaseCommand
from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from accounts.models import DeviceToken, RateLimitCounter, SignInCode
from accounts.tokens import TOKEN_IDLE_LIFETIME
from logos.models import Logo
from logos.storage import UNUSED_LOGO_LIFETIME, delete_orphaned_files
from sync.models import BusinessProfile


class Command(BaseCommand):
    help = "Deletes expired codes, counters, tokens and sessions, and unused logos. Run it daily."

    def handle(self, *args: Any, **options: Any) -> None:
        now = timezone.now()
        is_logo_used = Exists(
            BusinessProfile.objects.filter(
                account=OuterRef("account"), logo_hash=OuterRef("sha256")
            )
        )
        # Deleted records stay, because a device that was offline still has to learn of them.
        rows_by_label: dict[str, QuerySet[Any]] = {
            "codes": SignInCode.objects.filter(expires_at__lte=now),
            "rate-limit counters": RateLimitCounter.objects.filter(expires_at__lte=now),
            "tokens": DeviceToken.objects.filter(last_used_at__lte=now - TOKEN_IDLE_LIFETIME),
            "sessions": Session.objects.filter(expire_date__lte=now),
            "logos": Logo.objects.filter(
                ~is_logo_used, uploaded_at__lte=now - UNUSED_LOGO_LIFETIME
            ),
        }
        for label, rows in rows_by_label.items():
            row_count, _ = rows.delete()
            self.stdout.write(f"Deleted {label}: {row_count}")
        self.stdout.write(f"Deleted files without a logo: {delete_orphaned_files()}")
