from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import Account, RateLimitCounter, SignInCode
from testing.clients import EMAIL, OTHER_EMAIL, post_json, request_code, run_concurrently


def post_email(client, email=EMAIL, **extra):
    return client.post("/auth/code", {"email": email}, **extra)


def test_mails_code_as_text_and_html(api_client, mailoutbox):
    code = request_code(api_client)

    [message] = mailoutbox
    assert message.to == [EMAIL]
    assert code in message.alternatives[0].content


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("en", "10 minutes"), ("de", "10 Minuten"), ("es", "Introduce"), ("pt", "Digite")],
)
def test_writes_in_requested_language(api_client, mailoutbox, language, expected_text):
    api_client.post("/auth/code", {"email": EMAIL, "language": language})

    assert expected_text in mailoutbox[0].body


def test_keeps_leading_zeros(api_client, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda limit: 42)

    assert request_code(api_client) == "000042"


def test_does_not_reveal_whether_account_exists(api_client, account):
    known, unknown = post_email(api_client, account.email), post_email(api_client, OTHER_EMAIL)

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_creates_no_account(api_client):
    request_code(api_client)

    assert Account.objects.count() == 0


def test_stores_no_readable_code_or_address(api_client):
    code = request_code(api_client)

    rows = [*SignInCode.objects.values(), *RateLimitCounter.objects.values()]
    stored_texts = [value for row in rows for value in row.values() if isinstance(value, str)]
    assert [len(text) for text in stored_texts] == [64] * 4
    assert not {code, EMAIL, "127.0.0.1"} & set(stored_texts)


@pytest.mark.parametrize(
    ("typed_email", "expected_email"),
    [
        (" Owner@Example.COM\n", "owner@example.com"),
        ("o'neil+shop@mail.example.com", "o'neil+shop@mail.example.com"),
        ("owner@bücher.example", "owner@xn--bcher-kva.example"),
    ],
)
def test_normalizes_address(api_client, mailoutbox, typed_email, expected_email):
    request_code(api_client, typed_email)

    assert mailoutbox[0].to == [expected_email]


@pytest.mark.parametrize(
    "email",
    [
        "",
        "owner",
        "@example.com",
        "owner@",
        "owner@localhost",
        "owner@example..com",
        "owner@example.com, other@example.com",
        "owner@example.com\nBcc: other@example.com",
        "Owner <owner@example.com>",
        '"owner"@example.com',
        "=?utf-8?q?other?=@example.com",
        "\u212a@example.com",
        "owner@\ud83d.com",
        "owner\0@example.com",
        "a" * 243 + "@example.com",
        1,
    ],
)
def test_refuses_invalid_address(api_client, mailoutbox, email):
    response = post_json(api_client, "/auth/code", {"email": email})

    assert (response.status_code, response.json()["code"]) == (400, "invalidEmail")
    assert mailoutbox == []


def test_limits_sends_per_address_from_any_ip(api_client, mailoutbox, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    for index in range(5):
        post_email(api_client, REMOTE_ADDR=f"192.0.2.{index}")

    response = post_email(api_client, EMAIL.upper())

    assert (response.status_code, response.json()["code"]) == (429, "tooManyRequests")
    assert response.json()["retryAfterSeconds"] == int(response["Retry-After"]) == 3600
    assert len(mailoutbox) == 5


def test_limit_ends_after_an_hour(api_client, time_machine):
    for _ in range(5):
        post_email(api_client)
    time_machine.move_to(timezone.now() + timedelta(hours=1))

    assert post_email(api_client).status_code == 204


@pytest.mark.parametrize(
    ("first_ip", "second_ip", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::ffff", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
        ("::ffff:192.0.2.1", "192.0.2.1", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
def test_limits_sends_per_network(api_client, settings, first_ip, second_ip, expected_status):
    settings.CODE_SENDS_PER_IP_PER_HOUR = 1
    post_email(api_client, EMAIL, REMOTE_ADDR=first_ip)

    response = post_email(api_client, OTHER_EMAIL, REMOTE_ADDR=second_ip)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("proxy_count", "second_header", "expected_status"),
    [(0, "192.0.2.2", 429), (1, "192.0.2.2", 204), (1, "192.0.2.2, 192.0.2.1", 429)],
)
def test_trusts_forwarded_address_only_from_declared_proxy(
    api_client, settings, proxy_count, second_header, expected_status
):
    settings.CODE_SENDS_PER_IP_PER_HOUR = 1
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}
    post_email(api_client, EMAIL, HTTP_X_FORWARDED_FOR="192.0.2.1")

    response = post_email(api_client, OTHER_EMAIL, HTTP_X_FORWARDED_FOR=second_header)

    assert response.status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_limit_holds_for_simultaneous_requests():
    responses = run_concurrently([partial(post_email, APIClient()) for _ in range(8)])

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 3
