import logging
from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import Account, DeviceToken, SignInCode
from testing.clients import EMAIL, OTHER_EMAIL, make_wrong_code, request_code, run_concurrently


def verify(client, code, email=EMAIL):
    return client.post("/auth/verify", {"email": email, "code": code})


def guess_wrong(client, code, guess_count):
    for _ in range(guess_count):
        assert verify(client, make_wrong_code(code)).status_code == 400


@pytest.fixture
def code(api_client):
    return request_code(api_client)


@pytest.fixture
def code_at_daily_cap(api_client):
    """A code with attempts left, whose address has had 20 wrong guesses."""
    for _ in range(5):
        code = request_code(api_client)
        guess_wrong(api_client, code, 4)
    return code


def test_first_sign_in_creates_account(api_client, code):
    response = verify(api_client, code)

    assert response.json()["account"] == {"id": str(Account.objects.get().id), "email": EMAIL}


def test_token_authenticates(api_client, code):
    token = verify(api_client, code).json()["token"]

    assert api_client.get("/sync", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_finds_account_in_any_letter_case(api_client, account, code):
    response = verify(api_client, code, EMAIL.upper())

    assert response.json()["account"]["id"] == str(account.id)


def test_keeps_other_devices_signed_in(api_client, phone, code):
    verify(api_client, code)

    assert phone.get("/sync").status_code == 200


def test_stores_only_hash_of_token(api_client, code):
    token = verify(api_client, code).json()["token"]

    assert token not in str(DeviceToken.objects.values().get())


def test_sets_no_cookie(api_client, code):
    assert not verify(api_client, code).cookies


def test_accepts_pasted_code_with_spaces(api_client, code):
    assert verify(api_client, f" {code[:3]} {code[3:]}\n").status_code == 200


def test_ignores_stale_token(api_client, code):
    api_client.credentials(HTTP_AUTHORIZATION="Bearer revoked")

    assert verify(api_client, code).status_code == 200


def test_wrong_code_is_400(api_client, code):
    response = verify(api_client, make_wrong_code(code))

    assert (response.status_code, response.json()["code"]) == (400, "invalidCode")
    assert Account.objects.count() == 0


def test_rejects_code_of_other_address(api_client, code):
    assert verify(api_client, code, OTHER_EMAIL).status_code == 400


def test_rejects_used_code(api_client, code):
    verify(api_client, code)

    assert verify(api_client, code).status_code == 400


def test_resend_replaces_code(api_client, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda limit: next(numbers))
    first_code, second_code = request_code(api_client), request_code(api_client)

    assert verify(api_client, first_code).status_code == 400
    assert verify(api_client, second_code).status_code == 200


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_expires_after_ten_minutes(api_client, time_machine, age_seconds, expected_status):
    time_machine.move_to(timezone.now().replace(microsecond=0), tick=False)
    code = request_code(api_client)
    time_machine.shift(age_seconds)

    assert verify(api_client, code).status_code == expected_status


@pytest.mark.parametrize(("guess_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(api_client, code, guess_count, expected_status):
    guess_wrong(api_client, code, guess_count)

    assert verify(api_client, code).status_code == expected_status


def test_new_code_has_new_attempts(api_client, code):
    guess_wrong(api_client, code, 5)

    assert verify(api_client, request_code(api_client)).status_code == 200


def test_daily_failure_cap_survives_resends(api_client, code_at_daily_cap):
    assert verify(api_client, code_at_daily_cap).status_code == 429


@pytest.mark.usefixtures("code_at_daily_cap")
@pytest.mark.parametrize(("hours", "expected_status"), [(23, 429), (24, 204)])
def test_daily_failure_cap_stops_sends_for_a_day(api_client, time_machine, hours, expected_status):
    time_machine.move_to(timezone.now() + timedelta(hours=hours))

    assert api_client.post("/auth/code", {"email": EMAIL}).status_code == expected_status


def test_guesses_without_code_do_not_lock_address(api_client):
    guess_wrong(api_client, "123456", 25)

    assert verify(api_client, request_code(api_client)).status_code == 200


def test_log_holds_no_code_or_token(api_client, caplog):
    with caplog.at_level(logging.DEBUG), caplog.at_level(logging.DEBUG, logger="django"):
        code = request_code(api_client)
        token = verify(api_client, code).json()["token"]
        verify(api_client, code)
        api_client.post("/sync", {}, headers={"Authorization": f"Bearer {token}"})

    assert "Bad Request: /auth/verify" in caplog.text
    assert code not in caplog.text
    assert token not in caplog.text


@pytest.mark.django_db(transaction=True)
def test_only_one_simultaneous_use_succeeds(code):
    responses = run_concurrently([partial(verify, APIClient(), code) for _ in range(6)])

    assert sorted(response.status_code for response in responses) == [200] + [400] * 5


@pytest.mark.django_db(transaction=True)
def test_simultaneous_guesses_stop_at_five(code):
    run_concurrently([partial(verify, APIClient(), make_wrong_code(code)) for _ in range(8)])

    assert SignInCode.objects.get().failure_count == 5
