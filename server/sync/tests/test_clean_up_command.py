from datetime import timedelta

import pytest
from django.contrib.sessions.models import Session
from django.core.management import call_command
from django.utils import timezone

from accounts.models import DeviceToken, RateLimitCounter, SignInCode
from logos.models import Logo
from testing.clients import pull, push, put_logo, request_code
from testing.records import build_image, build_record

EXPIRING_MODELS = [SignInCode, RateLimitCounter, DeviceToken, Session]


@pytest.fixture
def clean_up_after(time_machine, django_capture_on_commit_callbacks):
    def run_command(days):
        time_machine.move_to(timezone.now() + timedelta(days=days))
        with django_capture_on_commit_callbacks(execute=True):
            call_command("clean_up")

    return run_command


@pytest.mark.usefixtures("phone", "browser")
def test_keeps_valid_rows(api_client, clean_up_after):
    request_code(api_client)

    clean_up_after(days=0)

    assert [model.objects.count() for model in EXPIRING_MODELS] == [1, 2, 1, 1]


@pytest.mark.usefixtures("phone", "browser")
def test_deletes_expired_rows(api_client, clean_up_after):
    request_code(api_client)

    clean_up_after(days=181)

    assert [model.objects.count() for model in EXPIRING_MODELS] == [0, 0, 0, 0]


def test_keeps_tombstones(phone, clean_up_after):
    tombstone = build_record("orders", deleted=True)
    push(phone, orders=[tombstone])

    clean_up_after(days=170)

    assert pull(phone)["orders"] == [tombstone]


def test_keeps_logo_that_profile_names(phone, clean_up_after):
    logo_hash = put_logo(phone, build_image()).json()["hash"]
    push(phone, profile=build_record("profile", logoHash=logo_hash))

    clean_up_after(days=30)

    assert pull(phone)["logoHash"] == logo_hash


def test_keeps_new_logo_whose_profile_has_not_arrived(phone, clean_up_after):
    logo_hash = put_logo(phone, build_image()).json()["hash"]

    clean_up_after(days=6)

    assert pull(phone)["logoHash"] == logo_hash


def test_deletes_logo_that_profile_no_longer_names(phone, clean_up_after, media_root):
    put_logo(phone, build_image())
    push(phone, profile=build_record("profile", logoHash=None))

    clean_up_after(days=8)

    assert Logo.objects.count() == 0
    assert list(media_root.glob("logos/*")) == []


@pytest.mark.django_db
@pytest.mark.parametrize(("days", "is_kept"), [(0, True), (8, False)])
def test_deletes_file_without_row_once_old(clean_up_after, media_root, days, is_kept):
    orphaned_file = media_root / "logos/orphan"
    orphaned_file.parent.mkdir(parents=True)
    orphaned_file.touch()

    clean_up_after(days)

    assert orphaned_file.exists() == is_kept
