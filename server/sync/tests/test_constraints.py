import uuid

import pytest
from django.db import IntegrityError

from sync.models import BusinessProfile, HardwareItem, Material, Order, Printer
from testing.clients import push
from testing.records import LATER, build_batch


@pytest.mark.parametrize(
    ("model", "values", "constraint_name"),
    [
        (BusinessProfile, {"id": uuid.UUID(int=1)}, "businessprofile_single"),
        (BusinessProfile, {"fee_pct": 100}, "businessprofile_fee_pct"),
        (BusinessProfile, {"labor_rate": -1}, "businessprofile_non_negative"),
        (Printer, {"technology": "laser"}, "printer_technology_valid"),
        (Printer, {"power_w": -1}, "printer_non_negative"),
        (Material, {"price_per_kg": -1}, "material_non_negative"),
        (HardwareItem, {"unit_cost": -1}, "hardwareitem_non_negative"),
        (Order, {"price_override": -1}, "order_non_negative"),
        (Order, {"channel": "cash"}, "order_channel_valid"),
        (Order, {"status": "lost"}, "order_status_valid"),
        (Order, {"status": "done"}, "order_completed_when_done"),
        (Order, {"completed_at": LATER}, "order_completed_when_done"),
        (Order, {"changed_at": LATER}, "order_cursor"),
    ],
)
def test_database_refuses_invalid_row(phone, model, values, constraint_name):
    push(phone, **build_batch(2))

    with pytest.raises(IntegrityError, match=constraint_name):
        model.objects.update(**values)
