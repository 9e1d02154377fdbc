import logging

from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string

from accounts.code_email_texts import TEXT_BY_LANGUAGE
from api.errors import MailUnavailableError

logger = logging.getLogger(__name__)


def send_code_email(email: str, code: str, lifetime_minutes: int, language: str) -> None:
    text = TEXT_BY_LANGUAGE[language]
    context = {
        "language": language,
        "text": text,
        "code": code,
        "validity": text.validity.format(minutes=lifetime_minutes),
        "operator_name": settings.OPERATOR_NAME,
    }
    plain_body = render_to_string("accounts/code_email.txt", context)
    html_body = render_to_string("accounts/code_email.html", context)
    try:
        # The subject has no code, because mail servers log subjects.
        send_mail(text.subject, plain_body, None, [email], html_message=html_body)
    except OSError as error:
        # SMTP and TLS errors are OSErrors. Their text is not logged, as it can quote the message.
        error_number = getattr(error, "smtp_code", error.errno)
        logger.error("Sending through EMAIL_URL failed: %s %s", type(error).__name__, error_number)
        raise MailUnavailableError from None
