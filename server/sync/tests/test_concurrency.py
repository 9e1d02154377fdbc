"""Real transactions on separate PostgreSQL connections."""

import threading
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
from django.db import connection

import sync.pull
import sync.push
from accounts.models import Account
from sync.models import Order
from testing.clients import EMPTY_BATCH, create_phone_client, pull, push, run_concurrently
from testing.records import LATER, build_record, build_records

pytestmark = pytest.mark.django_db(transaction=True)

LIST_NAMES = list(EMPTY_BATCH)
TIMEOUT_SECONDS = 60


def count_lock_waits():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT count(*) FROM pg_stat_activity"
            " WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )
        return cursor.fetchone()[0]


def push_in_thread(client, **records):
    return run_concurrently([partial(push, client, **records)])


def test_pulls_during_pushes_miss_no_record(account):
    pushed_ids = set()
    finished_writers = []

    def write_batches(client, list_name):
        try:
            for _ in range(15):
                records = build_records(list_name, 10)
                push(client, **{list_name: records})
                pushed_ids.update(record["id"] for record in records)
        finally:
            finished_writers.append(client)

    def read_until_writers_finish(client):
        pulled_ids = []
        cursor = None
        while True:
            is_last_round = len(finished_writers) == len(writers)
            page = pull(client, cursor)
            cursor = page["nextCursor"]
            pulled_ids += [record["id"] for name in LIST_NAMES for record in page[name]]
            if is_last_round and not page["hasMore"]:
                return sorted(pulled_ids)

    writers = [partial(write_batches, create_phone_client(account), name) for name in LIST_NAMES]
    readers = [partial(read_until_writers_finish, create_phone_client(account)) for _ in range(2)]

    results = run_concurrently(readers + writers)

    assert len(pushed_ids) == 600
    assert results[0] == results[1] == sorted(pushed_ids)


def test_cursor_does_not_pass_uncommitted_push(account, phone, monkeypatch):
    slow_order, fast_printer = build_record("orders"), build_record("printers")
    has_written, may_commit = threading.Event(), threading.Event()
    write_records = sync.push.write_records

    def write_then_pause(account, collection, records):
        write_records(account, collection, records)
        if collection.name == "orders" and records:
            has_written.set()
            may_commit.wait(TIMEOUT_SECONDS)

    monkeypatch.setattr(sync.push, "write_records", write_then_pause)
    slow_phone, fast_phone = create_phone_client(account), create_phone_client(account)

    with ThreadPoolExecutor() as executor:
        executor.submit(push_in_thread, slow_phone, orders=[slow_order])
        has_written.wait(TIMEOUT_SECONDS)
        fast_push = executor.submit(push_in_thread, fast_phone, printers=[fast_printer])
        while not fast_push.done() and count_lock_waits() == 0:
            may_commit.wait(0.01)
        first_page = pull(phone)
        may_commit.set()
    second_page = pull(phone, first_page["nextCursor"])

    assert (second_page["orders"], second_page["printers"]) == ([slow_order], [fast_printer])


def test_record_changed_during_pull_arrives_on_next_page(account, phone, monkeypatch):
    order = build_record("orders")
    edited_order = {**order, "updatedAt": LATER}
    push(phone, orders=[order])
    find_page_end = sync.pull.find_page_end

    def find_page_end_then_edit(*args):
        page_end = find_page_end(*args)
        push_in_thread(create_phone_client(account), orders=[edited_order])
        return page_end

    with monkeypatch.context() as patch:
        patch.setattr(sync.pull, "find_page_end", find_page_end_then_edit)
        first_page = pull(phone)

    assert first_page["hasMore"] is True
    assert pull(phone, first_page["nextCursor"])["orders"] == [edited_order]


def test_latest_of_simultaneous_edits_wins(account, phone):
    order = build_record("orders")
    versions = [{**order, "updatedAt": f"2027-03-02T09:00:0{index}.000Z"} for index in range(8)]

    run_concurrently(
        [partial(push, create_phone_client(account), orders=[version]) for version in versions]
    )

    assert pull(phone)["orders"] == [versions[-1]]


def test_push_during_account_deletion_leaves_no_record(account, phone):
    other_phone = create_phone_client(account)
    body = {**EMPTY_BATCH, "orders": build_records("orders", 100)}

    push_response, delete_response = run_concurrently(
        [partial(phone.post, "/sync", body), partial(other_phone.delete, "/auth/account")]
    )

    assert push_response.status_code in (200, 401)
    assert delete_response.status_code == 204
    assert (Account.objects.count(), Order.objects.count()) == (0, 0)
