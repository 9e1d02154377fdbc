from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import DeviceToken


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer unknown", "Bearer a b", "Bearer é"])
def test_invalid_header_is_401(api_client, header):
    response = api_client.get("/sync", headers={"Authorization": header})

    assert (response.status_code, response.json()["code"]) == (401, "notAuthenticated")
    assert response["WWW-Authenticate"] == "Bearer"


@pytest.mark.usefixtures("phone")
def test_stored_hash_is_not_a_token(api_client):
    headers = {"Authorization": f"Bearer {DeviceToken.objects.get().token_hash}"}

    assert api_client.get("/sync", headers=headers).status_code == 401


@pytest.mark.parametrize(("idle_days", "expected_status"), [(179, 200), (181, 401)])
def test_token_expires_after_180_idle_days(phone, time_machine, idle_days, expected_status):
    time_machine.move_to(timezone.now() + timedelta(days=idle_days))

    assert phone.get("/sync").status_code == expected_status


def test_use_extends_token(phone, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=179))
    phone.get("/sync")
    time_machine.shift(timedelta(days=179))

    assert phone.get("/sync").status_code == 200
