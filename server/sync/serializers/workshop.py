"""The counterparts of the schemas in core/src/workshop."""

from typing import Any

from rest_framework.exceptions import ValidationError

from api.fields import DecimalField, EnumField, HashField, IdField, IntegerField, TextField
from api.serializers import ApiSerializer
from sync.models import PROFILE_ID, PrinterTechnology
from sync.serializers.base import RecordSerializer
from sync.serializers.fields import (
    AmountField,
    ColourField,
    NameField,
    OptionalNameField,
    PaymentLinkField,
    PercentageField,
    SharePercentageField,
)
from sync.serializers.pricing import PricingFieldsSerializer

MAX_SLOT_COUNT = 64
MAX_LIFE_HOURS = 1_000_000


class ProfileIdField(IdField):
    def to_internal_value(self, data: object) -> str:
        if data != PROFILE_ID:
            raise ValidationError(f"Must be {PROFILE_ID}.")
        return PROFILE_ID

    def get_schema(self) -> dict[str, Any]:
        return {"type": "string", "pattern": f"^{PROFILE_ID}$", "example": PROFILE_ID}


class BusinessProfileSerializer(RecordSerializer, PricingFieldsSerializer):
    """The account's business details and default rates."""

    id = ProfileIdField(help_text="The same on every device.")
    name = OptionalNameField()
    logo_hash = HashField(allow_null=True, help_text="SHA-256 of the logo's bytes.")
    tax_id = OptionalNameField()
    address = TextField(500)
    contact = TextField(500)
    warranty_text = TextField(20_000)
    lead_time_days = IntegerField(0, 365)
    quote_validity_days = IntegerField(1, 365)
    payment_link_url = PaymentLinkField(500, help_text="An https URL, or empty.")
    failure_pct = PercentageField()
    markup_pct = PercentageField()
    deposit_pct = SharePercentageField()


class PrinterRatesSerializer(ApiSerializer):
    name = NameField()
    purchase_price = AmountField()
    life_hours = IntegerField(0, MAX_LIFE_HOURS, help_text="0 turns depreciation off.")
    power_w = DecimalField(0, 100_000, help_text="Average draw in watts.")
    nozzle_cost = AmountField(help_text="On a resin printer, the cost of the screen and film.")
    nozzle_life_hours = IntegerField(0, MAX_LIFE_HOURS, help_text="0 turns nozzle wear off.")
    maint_per_hour = AmountField(help_text="Maintenance cost per print hour.")
    purge_grams_per_change = DecimalField(0, 1000, help_text="Grams per colour change.")


class PrinterSerializer(RecordSerializer, PrinterRatesSerializer):
    """A machine and its running costs."""

    technology = EnumField(PrinterTechnology.values)
    slots = IntegerField(1, MAX_SLOT_COUNT, help_text="Materials that can be loaded at once.")


class MaterialSerializer(RecordSerializer):
    """A spool of filament or a bottle of resin."""

    name = NameField()
    type = NameField(help_text="Free text, such as PLA.")
    colour = ColourField()
    price_per_kg = AmountField()
    density_gcm3 = DecimalField(0.3, 10, help_text="In g/cm³.")
    diameter_mm = DecimalField(0.5, 10, help_text="In millimetres.")
    stocked_grams = DecimalField(
        0, 1_000_000_000, help_text="Grams ever stocked. Devices subtract what Done orders used."
    )


class HardwareItemSerializer(RecordSerializer):
    """A bought part, such as an insert or a magnet."""

    name = NameField()
    unit_cost = AmountField()
