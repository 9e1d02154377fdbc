from datetime import timedelta

import pytest
from django.utils import timezone

from testing.clients import EMAIL, EMPTY_BATCH, make_wrong_code, request_code


def get_csrf_headers(client):
    return {"X-CSRFToken": client.get("/auth/session").cookies["csrftoken"].value}


def sign_in(client, code, **headers):
    body = {"email": EMAIL, "code": code}
    return client.post("/auth/session", body, headers={**get_csrf_headers(client), **headers})


@pytest.fixture
def code(api_client):
    return request_code(api_client)


def test_has_no_account_before_sign_in(api_client):
    assert api_client.get("/auth/session").json() == {"account": None}


def test_code_starts_session(api_client, account, code):
    response = sign_in(api_client, code)

    expected_session = {"account": {"id": str(account.id), "email": EMAIL}}
    assert response.json() == api_client.get("/auth/session").json() == expected_session


def test_session_cookie_is_hidden_from_scripts_and_other_sites(api_client, code):
    cookie = sign_in(api_client, code).cookies["sessionid"]

    assert (cookie["httponly"], cookie["samesite"]) == (True, "Lax")


def test_wrong_code_starts_no_session(api_client, code):
    response = sign_in(api_client, make_wrong_code(code))

    assert (response.status_code, response.json()["code"]) == (400, "invalidCode")
    assert api_client.get("/sync").status_code == 401


def test_sign_in_needs_csrf_token(api_client, code):
    response = api_client.post("/auth/session", {"email": EMAIL, "code": code})

    assert (response.status_code, response.json()["code"]) == (403, "csrfFailed")


def test_sign_in_refuses_other_origin(api_client, code):
    assert sign_in(api_client, code, Origin="https://other.example.com").status_code == 403


def test_session_can_push_with_csrf_token(api_client, code):
    sign_in(api_client, code)

    response = api_client.post("/sync", EMPTY_BATCH, headers=get_csrf_headers(api_client))

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/sync"),
        ("PUT", "/media/logo"),
        ("POST", "/auth/sign-out"),
        ("DELETE", "/auth/account"),
    ],
)
def test_session_cannot_write_without_csrf_token(browser, method, path):
    browser.credentials()

    assert browser.generic(method, path, "{}", "application/json").status_code == 403


def test_expired_session_is_401(browser, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=31))

    assert browser.get("/sync").status_code == 401
