from dataclasses import dataclass

from rest_framework.exceptions import ValidationError

from api.error_responses import flatten_errors
from api.errors import PayloadTooLargeError
from sync.collections import COLLECTIONS, MAX_BATCH_RECORD_COUNT, RecordLists

MAX_ECHOED_ID_LENGTH = 64


@dataclass(frozen=True)
class Rejection:
    type: str
    id: str
    errors: list[str]


def get_echoed_id(record: object) -> str:
    record_id = record.get("id") if isinstance(record, dict) else None
    if isinstance(record_id, str) and record_id.isprintable():
        return record_id[:MAX_ECHOED_ID_LENGTH]
    return ""


def validate_records(batch: dict[str, list[object]]) -> tuple[RecordLists, list[Rejection]]:
    """Validates each record alone, so that one invalid record does not block the others."""
    record_count = sum(len(records) for records in batch.values())
    if record_count > MAX_BATCH_RECORD_COUNT:
        raise PayloadTooLargeError(
            f"The push has {record_count} records, and the limit is {MAX_BATCH_RECORD_COUNT}."
        )

    valid_records: RecordLists = {collection.name: [] for collection in COLLECTIONS}
    rejections = []
    for collection in COLLECTIONS:
        # One instance serves the whole list, because building its fields is DRF's slowest step.
        serializer = collection.serializer_class()
        for record in batch[collection.name]:
            try:
                valid_records[collection.name].append(serializer.run_validation(record))
            except ValidationError as error:
                errors = list(flatten_errors(error.detail))
                rejections.append(Rejection(collection.name, get_echoed_id(record), errors))
    return valid_records, rejections
