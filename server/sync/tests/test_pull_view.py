import gzip
import json
from datetime import timedelta

import pytest
from django.utils import timezone

from testing.clients import EMPTY_BATCH, pull, push, put_logo
from testing.records import (
    LATER,
    build_batch,
    build_changed_record,
    build_image,
    build_record,
    build_records,
)


def pull_all_pages(client):
    pages = [pull(client)]
    while pages[-1]["hasMore"]:
        pages.append(pull(client, pages[-1]["nextCursor"]))
    return pages


def test_requires_sign_in(api_client):
    assert api_client.get("/sync").status_code == 401


def test_new_account_has_empty_page(phone, account):
    assert pull(phone) == {
        "profile": None,
        **EMPTY_BATCH,
        "nextCursor": "1970-01-01T00:00:00.000000Z",
        "hasMore": False,
        "remainingCount": 0,
        "syncEpoch": str(account.sync_epoch),
        "logoHash": None,
    }


def test_returns_records_as_they_were_pushed(phone):
    batch = build_batch(2)
    push(phone, **batch)

    page = pull(phone)

    assert {name: page[name] for name in batch} == batch


def test_returns_only_changes_after_cursor(phone):
    changed_order, unchanged_order = build_records("orders", 2)
    push(phone, orders=[changed_order, unchanged_order])
    cursor = pull(phone)["nextCursor"]
    edited_order = {**changed_order, "updatedAt": LATER}
    push(phone, orders=[edited_order])

    assert pull(phone, cursor)["orders"] == [edited_order]


def test_keeps_cursor_when_nothing_changed(phone):
    push(phone, **build_batch())
    cursor = pull(phone)["nextCursor"]

    assert pull(phone, cursor)["nextCursor"] == cursor


def test_returns_old_offline_edit_that_arrived_after_cursor(phone):
    push(phone, orders=[build_record("orders")])
    cursor = pull(phone)["nextCursor"]
    old_order = build_record("orders", updatedAt="2001-01-01T00:00:00.000Z")
    push(phone, orders=[old_order])

    assert pull(phone, cursor)["orders"] == [old_order]


def test_returns_change_made_while_server_clock_was_behind(phone, time_machine):
    push(phone, orders=[build_record("orders")])
    cursor = pull(phone)["nextCursor"]
    time_machine.move_to(timezone.now() - timedelta(hours=1))
    order = build_record("orders")
    push(phone, orders=[order])

    assert pull(phone, cursor)["orders"] == [order]


def test_pages_hold_500_records_across_collections(phone):
    push(phone, orders=build_records("orders", 300))
    push(phone, hardware=build_records("hardware", 500))
    push(phone, printers=build_records("printers", 201))

    pages = pull_all_pages(phone)

    counts = [
        (len(page["orders"]), len(page["hardware"]), len(page["printers"]), page["remainingCount"])
        for page in pages
    ]
    assert counts == [(300, 200, 0, 501), (0, 300, 200, 1), (0, 0, 1, 0)]


def test_full_last_page_has_no_more(phone):
    push(phone, hardware=build_records("hardware", 500))

    assert pull(phone)["hasMore"] is False


def test_splits_large_orders_into_smaller_pages(phone):
    changes = {"jobs.0.materialLines": {"$length": 64}, "jobs": {"$length": 50}}
    jobs = build_changed_record("orders", changes)["jobs"]
    push(phone, orders=[build_record("orders", jobs=jobs) for _ in range(5)])

    assert [len(page["orders"]) for page in pull_all_pages(phone)] == [2, 2, 1]


def test_omits_records_and_logo_of_other_account(phone, other_account_phone):
    empty_page = pull(phone)

    push(other_account_phone, **build_batch())
    put_logo(other_account_phone, build_image())

    assert pull(phone) == empty_page


def test_names_stored_logo(phone):
    logo_hash = put_logo(phone, build_image()).json()["hash"]

    assert pull(phone)["logoHash"] == logo_hash


def test_names_no_logo_when_its_file_is_lost(phone, media_root):
    put_logo(phone, build_image())
    next(media_root.glob("logos/*")).unlink()

    assert pull(phone)["logoHash"] is None


def test_accepts_time_with_offset(phone):
    assert pull(phone, "2027-03-01T10:00:00+01:00")["nextCursor"] == "2027-03-01T09:00:00.000000Z"


@pytest.mark.parametrize(
    "since", ["", "null", "2027-03-01", "2027-03-01T09:00:00", "0001-01-01T00:00:00+01:00"]
)
def test_refuses_invalid_cursor(phone, since):
    response = phone.get("/sync", {"since": since})

    assert response.status_code == 400
    assert response.json()["detail"].startswith("since: ")


def test_compresses_page(phone):
    push(phone, **build_batch())

    response = phone.get("/sync", headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.content)) == pull(phone)


@pytest.mark.parametrize("records_per_list", [1, 120])
def test_query_count_does_not_grow_with_page(phone, django_assert_num_queries, records_per_list):
    push(phone, **build_batch(records_per_list))

    # Token, end of the page, five collections, remaining count and logo.
    with django_assert_num_queries(9):
        pull(phone)


def test_poll_without_changes_takes_three_queries(phone, django_assert_num_queries):
    push(phone, **build_batch())
    cursor = pull(phone)["nextCursor"]

    with django_assert_num_queries(3):
        pull(phone, cursor)
