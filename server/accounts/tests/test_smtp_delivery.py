"""Sends through Django's SMTP backend to a real SMTP server on loopback."""

import email
import email.policy
import logging
import socket

import pytest
from aiosmtpd.controller import Controller

from testing.clients import EMAIL, find_code

HOST = "127.0.0.1"


class Inbox:
    def __init__(self):
        self.envelopes = []
        self.is_refusing = False

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        # Some filters quote the message in their refusal.
        return f"554 Refused: {self.read_latest_code()}" if self.is_refusing else "250 OK"

    def read_latest_code(self):
        message = email.message_from_bytes(self.envelopes[-1].content, policy=email.policy.default)
        return find_code(message.get_body(["plain"]).get_content())


@pytest.fixture
def smtp_socket(settings):
    """A port that is reserved and refuses connections until something listens on it."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind((HOST, 0))
        settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
        settings.EMAIL_HOST, settings.EMAIL_PORT = reserved_socket.getsockname()
        yield reserved_socket


@pytest.fixture
def inbox(smtp_socket, settings):
    smtp_socket.close()
    controller = Controller(Inbox(), hostname=HOST, port=settings.EMAIL_PORT, ready_timeout=60)
    controller.start()
    yield controller.handler
    controller.stop()


def post_email(client):
    return client.post("/auth/code", {"email": EMAIL, "language": "de"})


def test_delivered_code_signs_in(api_client, inbox):
    post_email(api_client)

    response = api_client.post("/auth/verify", {"email": EMAIL, "code": inbox.read_latest_code()})

    [envelope] = inbox.envelopes
    assert (envelope.mail_from, envelope.rcpt_tos) == ("support@example.com", [EMAIL])
    assert response.status_code == 200


def test_unreachable_mail_server_is_503(api_client, smtp_socket, settings):
    settings.EMAIL_TIMEOUT = 1

    response = post_email(api_client)

    assert (response.status_code, response.json()["code"]) == (503, "mailUnavailable")


def test_silent_mail_server_is_503(api_client, smtp_socket, settings):
    settings.EMAIL_TIMEOUT = 0.1
    smtp_socket.listen()

    assert post_email(api_client).status_code == 503


def test_refused_message_is_503(api_client, inbox):
    inbox.is_refusing = True

    assert post_email(api_client).status_code == 503


def test_failed_resend_keeps_earlier_code(api_client, inbox):
    post_email(api_client)
    code = inbox.read_latest_code()
    inbox.is_refusing = True

    post_email(api_client)

    assert api_client.post("/auth/verify", {"email": EMAIL, "code": code}).status_code == 200


def test_failed_sends_do_not_use_up_address_limit(api_client, inbox):
    inbox.is_refusing = True
    for _ in range(5):
        post_email(api_client)
    inbox.is_refusing = False

    assert post_email(api_client).status_code == 204


def test_log_names_failure_without_code(api_client, inbox, caplog):
    inbox.is_refusing = True

    with caplog.at_level(logging.WARNING):
        post_email(api_client)

    assert "SMTPDataError 554" in caplog.text
    assert inbox.read_latest_code() not in caplog.text
