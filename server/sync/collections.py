from dataclasses import dataclass
from typing import Any

from django.db.models import Expression, F, QuerySet, Value

from accounts.models import Account
from sync.models import BusinessProfile, HardwareItem, Material, Order, Printer, SyncedRecord
from sync.serializers.base import RecordSerializer
from sync.serializers.orders import OrderSerializer
from sync.serializers.workshop import (
    BusinessProfileSerializer,
    HardwareItemSerializer,
    MaterialSerializer,
    PrinterSerializer,
)

MAX_BATCH_RECORD_COUNT = 500

# Column values by column name.
RecordValues = dict[str, Any]
# Records by collection name.
RecordLists = dict[str, list[RecordValues]]


@dataclass(frozen=True)
class Collection:
    name: str
    model: type[SyncedRecord]
    serializer_class: type[RecordSerializer]
    # The length of a record's unbounded parts. Only orders have any of note.
    content_length: Expression | F

    @property
    def column_names(self) -> list[str]:
        """The columns that devices read and write."""
        return list(self.serializer_class._declared_fields)

    def select_records(self, account: Account) -> QuerySet[Any]:
        return self.model._default_manager.filter(account=account)

    def read_records(self, account: Account, **filters: object) -> list[RecordValues]:
        records = self.select_records(account).filter(**filters).order_by("changed_at")
        return list(records.values(*self.column_names))


COLLECTIONS = [
    Collection("profile", BusinessProfile, BusinessProfileSerializer, Value(0)),
    Collection("printers", Printer, PrinterSerializer, Value(0)),
    Collection("materials", Material, MaterialSerializer, Value(0)),
    Collection("hardware", HardwareItem, HardwareItemSerializer, Value(0)),
    Collection("orders", Order, OrderSerializer, F("content_length")),
]
