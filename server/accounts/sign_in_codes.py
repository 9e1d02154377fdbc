import secrets
from datetime import timedelta

from django.conf import settings
from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from accounts.code_email import send_code_email
from accounts.hashing import calculate_hmac
from accounts.models import Account, SignInCode
from accounts.rate_limits import RateLimit
from api.errors import InvalidCodeError, MailUnavailableError

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_FAILURES_PER_CODE = 5


def create_failure_limit(email: str) -> RateLimit:
    max_count = settings.CODE_FAILURES_PER_EMAIL_PER_DAY
    return RateLimit("wrong codes per e-mail address per day", email, max_count, timedelta(days=1))


def create_send_limits(email: str, client_network: str) -> tuple[RateLimit, RateLimit]:
    hour = timedelta(hours=1)
    max_per_ip = settings.CODE_SENDS_PER_IP_PER_HOUR
    max_per_email = settings.CODE_SENDS_PER_EMAIL_PER_HOUR
    return (
        RateLimit("codes per IP address per hour", client_network, max_per_ip, hour),
        RateLimit("codes per e-mail address per hour", email, max_per_email, hour),
    )


def calculate_code_hmac(email: str, code: str) -> str:
    return calculate_hmac("code", f"{email}:{code}")


def send_code(email: str, language: str, client_network: str) -> None:
    """Replaces the address's code. It never reads accounts, so it cannot reveal one."""
    create_failure_limit(email).check()
    ip_limit, email_limit = create_send_limits(email, client_network)
    with transaction.atomic():
        ip_limit.consume()
        email_limit.consume()

    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    try:
        send_code_email(email, code, CODE_LIFETIME_MINUTES, language)
    except MailUnavailableError:
        # Retrying through an outage must not lock the owner out once mail works again.
        email_limit.refund()
        raise

    # Stored after sending, so that a failed resend leaves the earlier code valid.
    SignInCode.objects.update_or_create(
        pk=calculate_hmac("email", email),
        defaults={
            "code_hmac": calculate_code_hmac(email, code),
            "failure_count": 0,
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        },
    )


@transaction.atomic
def consume_code(email: str, code: str) -> bool:
    """Returns whether `code` was valid. The row lock makes concurrent guesses count one by one."""
    stored_code = (
        SignInCode.objects.select_for_update().filter(pk=calculate_hmac("email", email)).first()
    )
    failure_limit = create_failure_limit(email)
    failure_limit.check()
    if (
        stored_code is None
        or stored_code.expires_at <= timezone.now()
        or stored_code.failure_count >= MAX_FAILURES_PER_CODE
    ):
        return False
    if secrets.compare_digest(stored_code.code_hmac, calculate_code_hmac(email, code)):
        stored_code.delete()
        return True
    stored_code.failure_count += 1
    stored_code.save(update_fields=["failure_count"])
    failure_limit.consume()
    return False


def redeem_code(email: str, code: str) -> Account:
    """Returns the address's account, which the first sign-in creates."""
    # Raised outside the transaction, which would otherwise roll the failure count back.
    if not consume_code(email, code):
        raise InvalidCodeError
    account, _ = Account.objects.get_or_create(
        email=email, defaults={"password": make_password(None)}
    )
    return account
