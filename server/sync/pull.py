from dataclasses import dataclass
from datetime import UTC, datetime

from accounts.models import Account
from sync.collections import COLLECTIONS, MAX_BATCH_RECORD_COUNT, RecordLists

INITIAL_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)
# Keeps a page of large orders within the app's timeout on a slow connection.
MAX_PAGE_CONTENT_LENGTH = 1_000_000


@dataclass(frozen=True)
class Page:
    records: RecordLists
    next_cursor: datetime
    remaining_count: int


def find_page_end(account: Account, since: datetime) -> datetime:
    """Returns the `changed_at` of the page's last record, or `since` when nothing has changed.

    One statement sees one snapshot of all the tables, and pushes commit in `changed_at` order.
    So no change at or before the returned cursor can appear later.
    """
    first_changes, *other_changes = (
        collection.select_records(account)
        .filter(changed_at__gt=since)
        .annotate(length=collection.content_length)
        .order_by("changed_at")
        .values_list("changed_at", "length")[:MAX_BATCH_RECORD_COUNT]
        for collection in COLLECTIONS
    )
    changes = first_changes.union(*other_changes, all=True).order_by("changed_at")

    page_end = since
    page_length = 0
    for changed_at, length in changes[:MAX_BATCH_RECORD_COUNT]:
        page_end = changed_at
        page_length += length
        if page_length >= MAX_PAGE_CONTENT_LENGTH:
            break
    return page_end


def count_changes(account: Account, since: datetime) -> int:
    first_changes, *other_changes = (
        collection.select_records(account).filter(changed_at__gt=since).values("changed_at")
        for collection in COLLECTIONS
    )
    return first_changes.union(*other_changes, all=True).count()


def read_page(account: Account, since: datetime) -> Page:
    page_end = find_page_end(account, since)
    if page_end == since:
        return Page({collection.name: [] for collection in COLLECTIONS}, since, 0)

    records = {
        collection.name: collection.read_records(
            account, changed_at__gt=since, changed_at__lte=page_end
        )
        for collection in COLLECTIONS
    }
    # Counted last, so that it includes a record that a concurrent push moved out of this page.
    return Page(records, page_end, count_changes(account, page_end))
