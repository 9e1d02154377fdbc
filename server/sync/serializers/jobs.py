"""The counterpart of core/src/orders/job.ts."""

from api.fields import DecimalField, EnumField, IdField, IntegerField, ListField, TextField
from sync.serializers.base import DocumentSerializer
from sync.serializers.fields import (
    AmountField,
    ColourField,
    GramsField,
    NameField,
    OptionalNameField,
    PercentageField,
)
from sync.serializers.workshop import MAX_SLOT_COUNT, PrinterRatesSerializer

MAX_LINE_COUNT = 50
LABOR_KINDS = ["cad", "prep", "supports", "sanding", "assembly", "other"]


class MaterialLineSerializer(DocumentSerializer):
    """One material of a job."""

    material_id = IdField(allow_null=True, help_text="Null when the price per kg was typed.")
    name = OptionalNameField()
    colour = ColourField()
    price_per_kg = AmountField()
    grams = GramsField()
    purge_fraction = DecimalField(0, 1, allow_null=True, help_text="Share of the job's purge.")


class LaborLineSerializer(DocumentSerializer):
    """One kind of manual work on a job."""

    kind = EnumField(LABOR_KINDS)
    hours = DecimalField(0, 10_000)


class HardwareLineSerializer(DocumentSerializer):
    """One bought part of a job."""

    item_id = IdField()
    name = NameField()
    unit_cost = AmountField()
    qty = IntegerField(0, 1_000_000)


class JobPrinterSerializer(DocumentSerializer, PrinterRatesSerializer):
    """The printer's name and rates when the job was priced."""


class JobSerializer(DocumentSerializer):
    """A print, with copies of the names and rates that priced it."""

    name = OptionalNameField()
    quantity = IntegerField(1, 1_000_000, help_text="Pieces that the job produces.")
    printer_id = IdField(allow_null=True)
    printer = JobPrinterSerializer(allow_null=True)
    plates = IntegerField(1, 10_000)
    print_minutes = IntegerField(0, 60_000, help_text="Per plate.")
    weight_basis = EnumField(
        ["job", "plate"], help_text="What grams, purge and colour changes refer to."
    )
    material_lines = ListField(MaterialLineSerializer(), min_length=1, max_length=MAX_SLOT_COUNT)
    colour_changes = IntegerField(0, 1_000_000)
    purge_grams = GramsField(allow_null=True, help_text="Null derives it from colourChanges.")
    labor_lines = ListField(LaborLineSerializer(), max_length=MAX_LINE_COUNT)
    hardware_lines = ListField(HardwareLineSerializer(), max_length=MAX_LINE_COUNT)
    failure_pct = PercentageField()
    markup_pct = PercentageField()
    source_file_name = TextField(255, allow_null=True)
