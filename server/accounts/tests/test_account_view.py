import pytest
from django.apps import apps

from testing.clients import EMAIL, pull, push, put_logo
from testing.records import build_batch, build_image


def test_returns_account(phone, account):
    assert phone.get("/auth/account").json() == {"id": str(account.id), "email": EMAIL}


def test_delete_requires_sign_in(api_client):
    assert api_client.delete("/auth/account").status_code == 401


def test_delete_leaves_no_row_or_file(phone, media_root, django_capture_on_commit_callbacks):
    push(phone, **build_batch())
    put_logo(phone, build_image())

    with django_capture_on_commit_callbacks(execute=True):
        response = phone.delete("/auth/account")

    models = [
        model
        for app_label in ("accounts", "sync", "logos")
        for model in apps.get_app_config(app_label).get_models()
    ]
    assert response.status_code == 204
    assert [model for model in models if model.objects.exists()] == []
    assert list(media_root.glob("logos/*")) == []


def test_delete_signs_out_every_device(phone, browser):
    phone.delete("/auth/account")

    assert [client.get("/sync").status_code for client in (phone, browser)] == [401, 401]


def test_browser_can_delete(phone, browser):
    assert browser.delete("/auth/account").status_code == 204
    assert phone.get("/sync").status_code == 401


def test_delete_keeps_same_ids_of_other_account(phone, other_account_phone):
    batch = build_batch()
    push(phone, **batch)
    push(other_account_phone, **batch)
    page = pull(other_account_phone)

    phone.delete("/auth/account")

    assert pull(other_account_phone) == page


@pytest.mark.parametrize("records_per_list", [1, 120])
def test_delete_query_count_does_not_grow(phone, django_assert_num_queries, records_per_list):
    push(phone, **build_batch(records_per_list))

    with django_assert_num_queries(12):
        phone.delete("/auth/account")
