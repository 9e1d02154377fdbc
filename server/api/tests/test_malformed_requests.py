import pytest

from testing.clients import EMPTY_BATCH


@pytest.mark.parametrize(
    ("body", "expected_detail"),
    [
        pytest.param(b'{"printers": [', "JSON parse error", id="truncated"),
        pytest.param(b'{"printers": "\xff"}', "JSON parse error", id="not UTF-8"),
        pytest.param(b'{"printers": NaN}', "JSON parse error", id="NaN"),
        pytest.param(b"1" * 5000, "JSON parse error", id="huge integer"),
        pytest.param(b"[" * 500_000, "nested too deeply", id="deep nesting"),
        pytest.param(b"[]", "Must be an object.", id="array"),
        pytest.param(b"null", "may not be null", id="null"),
        pytest.param(b"", "printers: This field is required.", id="empty"),
        pytest.param(b'{"printers": {}}', "printers: Must be an array.", id="object as list"),
    ],
)
def test_malformed_body_is_400_with_cause(phone, body, expected_detail):
    response = phone.post("/sync", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "invalidRequest")
    assert expected_detail in response.json()["detail"]


@pytest.mark.parametrize("content_type", ["text/plain", "application/x-www-form-urlencoded"])
def test_other_content_type_is_415(api_client, content_type):
    response = api_client.post("/auth/code", "email=a@example.com", content_type=content_type)

    assert response.status_code == 415
    assert content_type in response.json()["detail"]


def test_sign_in_body_has_small_limit(api_client):
    response = api_client.post("/auth/code", {"email": "a" * 5000})

    assert response.status_code == 413
    assert "limit of 4096 bytes" in response.json()["detail"]


def test_chunked_body_is_411(phone):
    response = phone.post("/sync", EMPTY_BATCH, headers={"Transfer-Encoding": "chunked"})

    assert response.status_code == 411


@pytest.mark.parametrize("content_length", ["-1", "ten", pytest.param("1" * 5000, id="huge")])
def test_invalid_content_length_is_411(phone, content_length):
    assert phone.post("/sync", EMPTY_BATCH, CONTENT_LENGTH=content_length).status_code == 411


def test_unsupported_method_is_405(phone):
    assert phone.delete("/sync").status_code == 405


def test_unknown_host_is_400(api_client):
    response = api_client.get("/health", headers={"Host": "other.example.com"})

    assert response.status_code == 400
    assert "DisallowedHost" in response.json()["detail"]


def test_responses_are_not_cached(phone):
    assert "no-store" in phone.get("/sync")["Cache-Control"]


def test_unexpected_error_reveals_nothing(phone, monkeypatch):
    def fail_read(*args):
        raise RuntimeError("internal detail")

    monkeypatch.setattr("sync.views.read_page", fail_read)
    phone.raise_request_exception = False

    response = phone.get("/sync")

    assert (response.status_code, response.json()["code"]) == (500, "serverError")
    assert "internal detail" not in response.text
