import re

from api.errors import InvalidEmailError

MAX_EMAIL_LENGTH = 254

LOCAL_ATOM = r"[a-z0-9!#$%&'*+/=?^_`{|}~-]+"
DOMAIN_LABEL = r"[a-z0-9]([a-z0-9-]*[a-z0-9])?"
# Narrower than Django's validator, which also admits quoted names, IP literals and "localhost".
EMAIL_PATTERN = re.compile(rf"{LOCAL_ATOM}(\.{LOCAL_ATOM})*@({DOMAIN_LABEL}\.)+[a-z][a-z0-9-]+")
# Python's mail library would decode an RFC 2047 encoded word and deliver to another address.
ENCODED_WORD_START = "=?"


def normalize_email(text: str) -> str:
    """Returns the one spelling that mail is sent to: trimmed, lower-case, with an ASCII domain."""
    local_part, _, domain = text.strip().rpartition("@")
    try:
        email = f"{local_part}@{domain.encode('idna').decode()}"
    except UnicodeError:
        raise InvalidEmailError from None
    if len(email) > MAX_EMAIL_LENGTH or not email.isascii() or ENCODED_WORD_START in email:
        raise InvalidEmailError
    if not EMAIL_PATTERN.fullmatch(email.lower()):
        raise InvalidEmailError
    return email.lower()
