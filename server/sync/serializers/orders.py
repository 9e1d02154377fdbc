"""The counterpart of core/src/orders/order.ts."""

from functools import partial
from typing import Any

from rest_framework.exceptions import ValidationError

from api.fields import EnumField, IdField, IntegerField, ListField, NumberField, TextField
from sync.models import OrderStatus, SalesChannel
from sync.serializers.base import DocumentSerializer, RecordSerializer
from sync.serializers.fields import (
    AmountField,
    DateField,
    NameField,
    OptionalNameField,
    SharePercentageField,
    TimestampField,
)
from sync.serializers.jobs import JobSerializer
from sync.serializers.pricing import PricingSettingsSerializer

MAX_JOB_COUNT = 50
MAX_PAYMENT_COUNT = 100
MAX_ORDER_TOTAL = 1_000_000_000_000

TotalField = partial(NumberField, -MAX_ORDER_TOTAL, MAX_ORDER_TOTAL)


class PaymentSerializer(DocumentSerializer):
    """Money received for an order."""

    id = IdField()
    amount = AmountField()
    payment_date = DateField()


class SnapshotSerializer(DocumentSerializer):
    """The totals that the device calculated, in the order's currency."""

    cost = TotalField()
    price = TotalField()
    fees = TotalField()
    tax = TotalField()
    net = TotalField()


class OrderSerializer(RecordSerializer):
    """A client's order, with everything needed to reproduce its price."""

    number = IntegerField(1, 999_999_999)
    client_name = OptionalNameField(help_text="Empty in a deleted order.")
    client_contact = TextField(500)
    title = NameField()
    notes = TextField(10_000)
    jobs = ListField(JobSerializer(), min_length=1, max_length=MAX_JOB_COUNT)
    channel = EnumField(SalesChannel.values)
    status = EnumField(OrderStatus.values)
    deadline = DateField()
    deposit_pct = SharePercentageField()
    pricing_settings = PricingSettingsSerializer()
    discount_pct = SharePercentageField()
    shipping_cost = AmountField()
    price_override = AmountField(allow_null=True, help_text="The agreed price, tax included.")
    payments = ListField(PaymentSerializer(), max_length=MAX_PAYMENT_COUNT)
    completed_at = TimestampField(allow_null=True, help_text="Set exactly when status is done.")
    declined_at = TimestampField(allow_null=True)
    snapshot = SnapshotSerializer()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs["status"] == OrderStatus.DONE) != (attrs["completed_at"] is not None):
            raise ValidationError({"completedAt": "Must be set exactly when status is done."})
        return attrs
