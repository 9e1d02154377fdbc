"""Fixed-window counters in PostgreSQL, so that every server process shares them."""

import ipaddress
from dataclasses import dataclass
from datetime import timedelta

from django.db.models import F
from django.utils import timezone
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from accounts.hashing import calculate_hmac
from accounts.models import RateLimitCounter

# One subscriber usually controls a whole /64.
IPV6_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    name: str
    subject: str
    max_count: int
    window: timedelta

    @property
    def key_hmac(self) -> str:
        return calculate_hmac(f"rate-limit.{self.name}", self.subject)

    def check(self) -> None:
        """Raises Throttled when the limit is reached."""
        now = timezone.now()
        counter = RateLimitCounter.objects.filter(
            pk=self.key_hmac, count__gte=self.max_count, expires_at__gt=now
        ).first()
        if counter is not None:
            raise self.create_error(counter.expires_at - now)

    def consume(self) -> None:
        """Counts one event, or raises Throttled. The caller must be in a transaction."""
        now = timezone.now()
        counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
            pk=self.key_hmac, defaults={"expires_at": now + self.window}
        )
        if counter.expires_at <= now:
            counter.count = 0
            counter.expires_at = now + self.window
        if counter.count >= self.max_count:
            raise self.create_error(counter.expires_at - now)
        counter.count += 1
        counter.save()

    def refund(self) -> None:
        RateLimitCounter.objects.filter(pk=self.key_hmac, count__gt=0).update(count=F("count") - 1)

    def create_error(self, remaining_time: timedelta) -> Throttled:
        detail = f"The limit of {self.max_count} {self.name} is reached."
        return Throttled(wait=remaining_time.total_seconds(), detail=detail)


def get_client_network(request: Request) -> str:
    """Reads X-Forwarded-For only as far as TRUSTED_PROXY_COUNT allows."""
    address_text = BaseThrottle().get_ident(request) or ""
    try:
        address = ipaddress.ip_address(address_text)
    except ValueError:
        return address_text
    if isinstance(address, ipaddress.IPv4Address):
        return str(address)
    network = ipaddress.IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
