from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone

from accounts.authentication import lock_account
from accounts.models import Account
from sync.collections import COLLECTIONS, Collection, RecordLists, RecordValues

CURSOR_STEP = timedelta(microseconds=1)


def advance_cursor(account: Account, now: datetime) -> datetime:
    """Returns the next `changed_at`. It increases even if this host's clock is behind."""
    account.last_changed_at = max(now, account.last_changed_at + CURSOR_STEP)
    return account.last_changed_at


def select_winners(
    account: Account, collection: Collection, records: list[RecordValues], since: datetime | None
) -> tuple[list[RecordValues], set[str]]:
    """Returns the records to write and the ids that lost. On a tie the stored version stays.

    So does a version stored after `since`. The device has not seen it, and replacing it would
    lose another device's edit without any device noticing the conflict.
    """
    stored_versions = (
        collection.select_records(account)
        .filter(id__in=[record["id"] for record in records])
        .values_list("id", "updated_at", "changed_at")
    )
    updated_at_by_id = {}
    unseen_ids = set()
    for stored_id, updated_at, changed_at in stored_versions:
        updated_at_by_id[str(stored_id)] = updated_at
        if since is not None and changed_at > since:
            unseen_ids.add(str(stored_id))

    # Keyed by id, because a batch may hold two versions of a record.
    winner_by_id = {}
    superseded_ids = set()
    for record in records:
        record_id = record["id"]
        updated_at = updated_at_by_id.get(record_id)
        if record_id in unseen_ids or (updated_at and record["updated_at"] <= updated_at):
            superseded_ids.add(record_id)
        else:
            winner_by_id[record_id] = record
            updated_at_by_id[record_id] = record["updated_at"]
    return list(winner_by_id.values()), superseded_ids


def write_records(account: Account, collection: Collection, records: list[RecordValues]) -> None:
    now = timezone.now()
    model = collection.model
    model._default_manager.bulk_create(
        [
            model(account_id=account.pk, changed_at=advance_cursor(account, now), **record)
            for record in records
        ],
        update_conflicts=True,
        unique_fields=["account", "id"],
        update_fields=["changed_at", *(name for name in collection.column_names if name != "id")],
    )


@transaction.atomic
def store_records(account: Account, records: RecordLists, since: datetime | None) -> RecordLists:
    """Applies the last-`updated_at` rule, and returns the stored version of each losing record.

    The account's row lock makes pushes commit in `changed_at` order, which the pull relies on.
    """
    account = lock_account(account)
    superseded: RecordLists = {}
    for collection in COLLECTIONS:
        pushed_records = records[collection.name]
        winners, superseded_ids = select_winners(account, collection, pushed_records, since)
        write_records(account, collection, winners)
        superseded[collection.name] = collection.read_records(account, id__in=superseded_ids)
    account.save(update_fields=["last_changed_at"])
    return superseded
