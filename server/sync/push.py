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
    account: Account, collection: Collection, records: list[RecordValues]
) -> tuple[list[RecordValues], set[str]]:
    """Returns the records to write and the ids that lost. On a tie the stored version stays."""
    stored_versions = (
        collection.select_records(account)
        .filter(id__in=[record["id"] for record in records])
        .values_list("id", "updated_at")
    )
    updated_at_by_id = {str(record_id): updated_at for record_id, updated_at in stored_versions}

    # Keyed by id, because a batch may hold two versions of a record.
    winner_by_id = {}
    superseded_ids = set()
    for record in records:
        record_id = record["id"]
        if record_id in updated_at_by_id and record["updated_at"] <= updated_at_by_id[record_id]:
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
def store_records(account: Account, records: RecordLists) -> RecordLists:
    """Applies the last-`updated_at` rule, and returns the stored version of each losing record.

    The account's row lock makes pushes commit in `changed_at` order, which the pull relies on.
    """
    account = lock_account(account)
    superseded: RecordLists = {}
    for collection in COLLECTIONS:
        winners, superseded_ids = select_winners(account, collection, records[collection.name])
        write_records(account, collection, winners)
        superseded[collection.name] = collection.read_records(account, id__in=superseded_ids)
    account.save(update_fields=["last_changed_at"])
    return superseded
