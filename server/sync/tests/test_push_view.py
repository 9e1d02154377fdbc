import json

import pytest
from django.conf import settings

from accounts.models import Account
from sync.models import Order
from testing.clients import EMPTY_BATCH, post_json, pull, push
from testing.records import (
    EARLIER,
    LATER,
    build_batch,
    build_changed_record,
    build_record,
    build_records,
)

NOTHING_SUPERSEDED = {"profile": None, **EMPTY_BATCH}


def test_requires_sign_in(api_client):
    assert api_client.post("/sync", EMPTY_BATCH).status_code == 401


def test_accepts_new_records(phone):
    assert push(phone, **build_batch()) == {"superseded": NOTHING_SUPERSEDED, "rejected": []}


def test_later_version_replaces_stored_version(phone):
    order = build_record("orders")
    push(phone, orders=[order])
    edited_order = {**order, "title": "Menu stands", "updatedAt": LATER}

    push(phone, orders=[edited_order])

    assert pull(phone)["orders"] == [edited_order]


def test_earlier_version_gets_winner_back(phone):
    order = build_record("orders")
    push(phone, orders=[order])

    result = push(phone, orders=[{**order, "title": "Menu stands", "updatedAt": EARLIER}])

    assert result["superseded"]["orders"] == pull(phone)["orders"] == [order]


def test_stored_version_stays_on_tie(phone):
    printer = build_record("printers")
    push(phone, printers=[printer])

    result = push(phone, printers=[{**printer, "name": "Window printer"}])

    assert result["superseded"]["printers"] == pull(phone)["printers"] == [printer]


def test_replay_changes_nothing(phone):
    batch = build_batch()
    push(phone, **batch)
    page = pull(phone)

    push(phone, **batch)

    assert pull(phone) == page


def test_onboarding_profile_loses_to_account_profile(phone):
    profile = build_record("profile")
    push(phone, profile=profile)

    result = push(phone, profile={**profile, "taxPct": 0, "updatedAt": "1970-01-01T00:00:00.000Z"})

    assert result["superseded"]["profile"] == profile


def test_earlier_edit_does_not_revive_deleted_record(phone):
    material = build_record("materials")
    tombstone = {**material, "deleted": True, "updatedAt": LATER}
    push(phone, materials=[tombstone])

    push(phone, materials=[material])

    assert pull(phone)["materials"] == [tombstone]


@pytest.mark.parametrize("step", [1, -1], ids=["latest last", "latest first"])
def test_keeps_latest_of_two_versions_in_one_push(phone, step):
    item = build_record("hardware")
    edited_item = {**item, "unitCost": 1, "updatedAt": LATER}

    push(phone, hardware=[item, edited_item][::step])

    assert pull(phone)["hardware"] == [edited_item]


def test_keeps_version_stored_after_since(phone):
    cursor = pull(phone)["nextCursor"]
    order = build_record("orders")
    push(phone, orders=[order])

    result = push(phone, since=cursor, orders=[{**order, "updatedAt": LATER}])

    assert result["superseded"]["orders"] == pull(phone)["orders"] == [order]


def test_replaces_version_stored_at_since(phone):
    order = build_record("orders")
    push(phone, orders=[order])
    edited_order = {**order, "updatedAt": LATER}

    push(phone, since=pull(phone)["nextCursor"], orders=[edited_order])

    assert pull(phone)["orders"] == [edited_order]


def test_cannot_overwrite_same_ids_of_other_account(phone, other_account_phone):
    batch = build_batch()
    push(phone, **batch)
    page = pull(phone)

    push(
        other_account_phone,
        profile={**batch["profile"], "name": "Other", "updatedAt": LATER},
        orders=[{**batch["orders"][0], "title": "Other", "updatedAt": LATER}],
    )

    assert pull(phone) == page


def test_does_not_return_record_of_other_account_as_winner(phone, other_account_phone):
    order = build_record("orders")
    push(phone, orders=[order])

    result = push(other_account_phone, orders=[{**order, "updatedAt": EARLIER}])

    assert result["superseded"] == NOTHING_SUPERSEDED


def test_stores_valid_record_beside_invalid_one(phone):
    order = build_record("orders")

    push(phone, orders=[build_record("orders", title=""), order])

    assert pull(phone)["orders"] == [order]


def test_rejection_names_each_invalid_field(phone):
    order = build_changed_record("orders", {"title": " ", "jobs.0.materialLines.0.grams": -1})

    result = push(phone, orders=[order])

    expected_errors = [
        "title: Must not be blank.",
        "jobs.0.materialLines.0.grams: Must be a number from 0 to 100000.",
    ]
    assert result["rejected"] == [{"type": "orders", "id": order["id"], "errors": expected_errors}]


@pytest.mark.parametrize("record", [None, 1, "text", [], {}, {"id": 1}, {"id": "\ud83d"}])
def test_rejects_record_without_usable_id(phone, record):
    [rejection] = push(phone, printers=[record])["rejected"]

    assert rejection["id"] == ""


def test_names_missing_list(phone):
    response = phone.post("/sync", {"printers": [], "materials": [], "hardware": []})

    assert response.status_code == 400
    assert response.json()["detail"] == "orders: This field is required."


def test_accepts_500_records(phone):
    push(phone, orders=build_records("orders", 500))

    assert Order.objects.count() == 500


def test_refuses_501_records(phone):
    body = {**build_batch(0), "orders": build_records("orders", 500)}

    response = phone.post("/sync", body)

    assert response.status_code == 413
    assert response.json()["detail"] == "The push has 501 records, and the limit is 500."
    assert Order.objects.count() == 0


def test_refuses_oversized_body(phone):
    body = {**EMPTY_BATCH, "padding": " " * settings.DATA_UPLOAD_MAX_MEMORY_SIZE}

    response = post_json(phone, "/sync", body)

    assert response.status_code == 413
    assert response.json()["code"] == "payloadTooLarge"


def test_largest_valid_order_fits_in_one_push(phone):
    # JSON escapes a control character as six bytes, more than any other character takes.
    name = "\x01" * 200
    order = build_changed_record(
        "orders",
        {
            "notes": "\x01" * 10_000,
            "jobs.0.materialLines.0.name": name,
            "jobs.0.hardwareLines.0.name": name,
            "jobs.0.materialLines": {"$length": 64},
            "jobs.0.hardwareLines": {"$length": 50},
            "jobs.0.laborLines": {"$length": 50},
            "jobs": {"$length": 50},
            "payments": {"$length": 100},
        },
    )
    assert len(json.dumps(order)) > 7_500_000

    assert push(phone, orders=[order])["rejected"] == []


def test_failed_write_stores_nothing(phone, monkeypatch):
    def fail_save(*args, **kwargs):
        raise RuntimeError

    monkeypatch.setattr(Account, "save", fail_save)

    with pytest.raises(RuntimeError):
        push(phone, **build_batch())

    assert Order.objects.count() == 0


@pytest.mark.parametrize("records_per_list", [1, 120])
def test_query_count_does_not_grow_with_batch(phone, django_assert_num_queries, records_per_list):
    batch = build_batch(records_per_list)

    # Token, lock and cursor; two for the transaction; a read and a write for each collection.
    with django_assert_num_queries(15):
        push(phone, **batch)


@pytest.mark.parametrize("records_per_list", [1, 120])
def test_query_count_does_not_grow_with_losing_batch(
    phone, django_assert_num_queries, records_per_list
):
    batch = build_batch(records_per_list)
    push(phone, **batch)

    with django_assert_num_queries(15):
        push(phone, **batch)
