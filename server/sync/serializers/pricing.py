"""The counterpart of core/src/pricing/pricing-settings.ts."""

from decimal import Decimal
from typing import Any

from rest_framework.exceptions import ValidationError

from api.fields import BooleanField
from api.serializers import ApiSerializer
from sync.serializers.base import DocumentSerializer
from sync.serializers.fields import AmountField, CurrencyField, PercentageField


class PricingFieldsSerializer(ApiSerializer):
    currency = CurrencyField(help_text="ISO 4217.")
    tax_pct = PercentageField()
    labor_rate = AmountField(help_text="Per hour.")
    kwh_price = AmountField(help_text="Per kWh.")
    fee_pct = PercentageField(help_text="In percent. Below 100, the fee on the tax included.")
    fee_fixed = AmountField(help_text="Per payment.")
    fee_includes_tax = BooleanField(help_text="Whether the fee is also charged on the tax.")
    minimum_order_price = AmountField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # Decimal arithmetic, as in the app, so that both agree at exactly 100.
        effective_fee_pct = Decimal(str(attrs["fee_pct"]))
        if attrs["fee_includes_tax"]:
            effective_fee_pct *= 1 + Decimal(str(attrs["tax_pct"])) / 100
        if effective_fee_pct >= 100:
            raise ValidationError({"feePct": "Must be below 100, the fee on the tax included."})
        return attrs


class PricingSettingsSerializer(DocumentSerializer, PricingFieldsSerializer):
    """The rates that priced an order, copied from the business profile."""
