"""One table per record type. Records have no foreign keys between them.

Numbers are doubles, like the app's. The server calculates nothing with them, and a double returns
to every device exactly as it was sent.
"""

from typing import ClassVar

from django.db import models
from django.db.models import Q
from django.db.models.functions import Cast, Length

from accounts.models import HEX_DIGEST_LENGTH, Account

PROFILE_ID = "00000000-0000-4000-8000-000000000000"
MAX_NAME_LENGTH = 200


def create_non_negative_constraint(*field_names: str) -> models.CheckConstraint:
    condition = Q(*((f"{name}__gte", 0) for name in field_names))
    return models.CheckConstraint(name="%(class)s_non_negative", condition=condition)


def create_choice_constraint(field_name: str, values: list[str]) -> models.CheckConstraint:
    condition = Q((f"{field_name}__in", values))
    return models.CheckConstraint(name=f"%(class)s_{field_name}_valid", condition=condition)


class PrinterTechnology(models.TextChoices):
    FDM = "fdm"
    RESIN = "resin"


class SalesChannel(models.TextChoices):
    DIRECT = "direct"
    CARD = "card"
    LINK = "link"


class OrderStatus(models.TextChoices):
    OPEN = "open"
    QUEUE = "queue"
    DONE = "done"


class SyncedRecord(models.Model):
    # Devices choose the ids, so two accounts can hold the same one.
    pk = models.CompositePrimaryKey("account_id", "id")
    account = models.ForeignKey(Account, on_delete=models.CASCADE, db_index=False)
    id = models.UUIDField()
    created_at = models.DateTimeField()
    # By the device's clock. It decides which version wins.
    updated_at = models.DateTimeField()
    updated_by = models.UUIDField()
    deleted = models.BooleanField()
    # By the server's clock, strictly increasing within an account. It orders the pull.
    changed_at = models.DateTimeField()

    class Meta:
        abstract = True
        constraints: ClassVar[list[models.BaseConstraint]] = [
            models.UniqueConstraint(name="%(class)s_cursor", fields=["account", "changed_at"])
        ]


class BusinessProfile(SyncedRecord):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    logo_hash = models.CharField(max_length=HEX_DIGEST_LENGTH, null=True)  # noqa: DJ001
    tax_id = models.CharField(max_length=MAX_NAME_LENGTH)
    address = models.TextField()
    contact = models.TextField()
    warranty_text = models.TextField()
    lead_time_days = models.PositiveIntegerField()
    quote_validity_days = models.PositiveIntegerField()
    payment_link_url = models.TextField()
    currency = models.CharField(max_length=3)
    tax_pct = models.FloatField()
    labor_rate = models.FloatField()
    kwh_price = models.FloatField()
    fee_pct = models.FloatField()
    fee_fixed = models.FloatField()
    fee_includes_tax = models.BooleanField()
    minimum_order_price = models.FloatField()
    failure_pct = models.FloatField()
    markup_pct = models.FloatField()
    deposit_pct = models.FloatField()

    class Meta(SyncedRecord.Meta):
        constraints = [
            *SyncedRecord.Meta.constraints,
            models.CheckConstraint(name="businessprofile_single", condition=Q(id=PROFILE_ID)),
            models.CheckConstraint(name="businessprofile_fee_pct", condition=Q(fee_pct__lt=100)),
            create_non_negative_constraint(
                "tax_pct",
                "labor_rate",
                "kwh_price",
                "fee_pct",
                "fee_fixed",
                "minimum_order_price",
                "failure_pct",
                "markup_pct",
                "deposit_pct",
            ),
        ]


class Printer(SyncedRecord):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    technology = models.CharField(max_length=10, choices=PrinterTechnology)
    slots = models.PositiveIntegerField()
    purchase_price = models.FloatField()
    life_hours = models.PositiveIntegerField()
    power_w = models.FloatField()
    nozzle_cost = models.FloatField()
    nozzle_life_hours = models.PositiveIntegerField()
    maint_per_hour = models.FloatField()
    purge_grams_per_change = models.FloatField()

    class Meta(SyncedRecord.Meta):
        constraints = [
            *SyncedRecord.Meta.constraints,
            create_choice_constraint("technology", PrinterTechnology.values),
            create_non_negative_constraint(
                "purchase_price",
                "power_w",
                "nozzle_cost",
                "maint_per_hour",
                "purge_grams_per_change",
            ),
        ]


class Material(SyncedRecord):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    type = models.CharField(max_length=MAX_NAME_LENGTH)
    colour = models.CharField(max_length=7)
    price_per_kg = models.FloatField()
    density_gcm3 = models.FloatField()
    diameter_mm = models.FloatField()
    stocked_grams = models.FloatField()

    class Meta(SyncedRecord.Meta):
        constraints = [
            *SyncedRecord.Meta.constraints,
            create_non_negative_constraint(
                "price_per_kg", "density_gcm3", "diameter_mm", "stocked_grams"
            ),
        ]


class HardwareItem(SyncedRecord):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    unit_cost = models.FloatField()

    class Meta(SyncedRecord.Meta):
        constraints = [*SyncedRecord.Meta.constraints, create_non_negative_constraint("unit_cost")]


class Order(SyncedRecord):
    # Not unique: two offline devices can choose the same number, and the owner resolves that.
    number = models.PositiveIntegerField()
    client_name = models.CharField(max_length=MAX_NAME_LENGTH)
    client_contact = models.TextField()
    title = models.CharField(max_length=MAX_NAME_LENGTH)
    notes = models.TextField()
    jobs = models.JSONField()
    channel = models.CharField(max_length=10, choices=SalesChannel)
    status = models.CharField(max_length=10, choices=OrderStatus)
    deadline = models.DateField()
    deposit_pct = models.FloatField()
    pricing_settings = models.JSONField()
    discount_pct = models.FloatField()
    shipping_cost = models.FloatField()
    price_override = models.FloatField(null=True)
    payments = models.JSONField()
    completed_at = models.DateTimeField(null=True)
    declined_at = models.DateTimeField(null=True)
    snapshot = models.JSONField()
    # Orders range from 1 kB to several MB. A pull reads this to bound the size of a page.
    content_length = models.GeneratedField(
        expression=Length("notes")
        + Length(Cast("jobs", models.TextField()))
        + Length(Cast("payments", models.TextField())),
        output_field=models.IntegerField(),
        db_persist=True,
    )

    class Meta(SyncedRecord.Meta):
        constraints = [
            *SyncedRecord.Meta.constraints,
            create_choice_constraint("channel", SalesChannel.values),
            create_choice_constraint("status", OrderStatus.values),
            create_non_negative_constraint(
                "deposit_pct", "discount_pct", "shipping_cost", "price_override"
            ),
            models.CheckConstraint(
                name="order_completed_when_done",
                condition=Q(status=OrderStatus.DONE) ^ Q(completed_at__isnull=True),
            ),
        ]
