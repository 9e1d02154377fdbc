"""The server's half of core/test/boundary-cases.test.ts, which describes the format."""

import pytest
from django.db import transaction
from rest_framework.exceptions import ValidationError

from sync.collections import COLLECTIONS
from sync.push import write_records
from testing.records import (
    FIELD_PATHS,
    FIELD_RULES,
    MISSING,
    VALID_RECORDS,
    build_changed_record,
    read_cases,
)

COLLECTION_BY_NAME = {collection.name: collection for collection in COLLECTIONS}
SERIALIZER_BY_NAME = {collection.name: collection.serializer_class() for collection in COLLECTIONS}

parametrize_rules = pytest.mark.parametrize("rule", FIELD_RULES, ids=lambda rule: rule["name"])


def build_case(path, value):
    collection_name, field_path = path.split(".", 1)
    return collection_name, build_changed_record(collection_name, {field_path: value})


def is_accepted(collection_name, record):
    try:
        SERIALIZER_BY_NAME[collection_name].run_validation(record)
    except ValidationError:
        return False
    return True


@transaction.atomic
def store_and_read(account, collection_name, record):
    collection = COLLECTION_BY_NAME[collection_name]
    serializer = SERIALIZER_BY_NAME[collection_name]
    write_records(account, collection, [serializer.run_validation(record)])
    [stored_record] = collection.read_records(account)
    transaction.set_rollback(True)
    return serializer.to_representation(stored_record)


@parametrize_rules
def test_stores_valid_values_unchanged(account, rule):
    for path in rule["paths"]:
        for value in rule["accepted"]:
            collection_name, record = build_case(path, value)

            assert store_and_read(account, collection_name, record) == record


@parametrize_rules
def test_rejects_invalid_values(rule):
    cases = [(path, value) for path in rule["paths"] for value in rule["rejected"]]

    assert [case for case in cases if is_accepted(*build_case(*case))] == []


@pytest.mark.parametrize("case", read_cases("cross-field-cases"), ids=lambda case: case["name"])
def test_agrees_on_cross_field_case(case):
    record = build_changed_record(case["collection"], case["changes"])

    assert is_accepted(case["collection"], record) == case["isValid"]


def test_requires_every_field():
    assert [path for path in FIELD_PATHS if is_accepted(*build_case(path, MISSING))] == []


@pytest.mark.parametrize(
    "path", [*(f"{name}.unknown" for name in VALID_RECORDS), "orders.jobs.0.printer.unknown"]
)
def test_drops_unknown_field(account, path):
    collection_name, record = build_case(path, 1)

    assert store_and_read(account, collection_name, record) == VALID_RECORDS[collection_name]
