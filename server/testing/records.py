"""Builds records from the boundary cases that the app's schemas are tested with too."""

import copy
import json
import uuid
from io import BytesIO

from django.conf import settings
from PIL import Image

BOUNDARY_CASES_DIRECTORY = settings.BASE_DIR.parent / "core/test/boundary-cases"
EARLIER = "2027-03-01T08:00:00.000Z"
LATER = "2027-03-01T10:00:00.000Z"
MISSING = object()


def read_cases(name):
    return json.loads((BOUNDARY_CASES_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))


VALID_RECORDS = read_cases("valid-records")
FIELD_RULES = read_cases("number-rules") + read_cases("text-rules") + read_cases("structure-rules")
FIELD_PATHS = sorted({path for rule in FIELD_RULES for path in rule["paths"]})


def build_record(collection, **overrides):
    """The record has a new id, and an `updatedAt` between EARLIER and LATER."""
    record = copy.deepcopy(VALID_RECORDS[collection])
    if collection != "profile":
        record["id"] = str(uuid.uuid4())
    return {**record, **overrides}


def build_records(collection, record_count):
    return [build_record(collection) for _ in range(record_count)]


def build_batch(records_per_list=1):
    """Returns a push body with records in every collection."""
    lists = {name: build_records(name, records_per_list) for name in VALID_RECORDS}
    return {**lists, "profile": build_record("profile")}


def expand_value(value, current_value):
    if isinstance(value, dict) and "$repeat" in value:
        return value.get("prefix", "") + value["$repeat"] * value["count"]
    if isinstance(value, dict) and "$length" in value:
        return [current_value[0]] * value["$length"]
    return value


def build_changed_record(collection, changes):
    """`changes` maps a dotted path, such as `jobs.0.plates`, to its new value or MISSING."""
    record = copy.deepcopy(VALID_RECORDS[collection])
    for path, value in changes.items():
        *keys, last_key = path.split(".")
        parent = record
        for key in keys:
            parent = parent[int(key) if key.isdigit() else key]
        if value is MISSING:
            del parent[last_key]
        else:
            parent[last_key] = expand_value(value, parent.get(last_key))
    return record


def build_image(image_format="PNG", size=(64, 32), mode="RGB", colour="navy", **options):
    buffer = BytesIO()
    Image.new(mode, size, colour).save(buffer, image_format, **options)
    return buffer.getvalue()
