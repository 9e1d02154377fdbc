from django.core.management import call_command

from testing.clients import pull, push
from testing.records import build_batch


def test_gives_each_account_a_new_epoch(phone, other_account_phone):
    clients = [phone, other_account_phone]
    old_epochs = {pull(client)["syncEpoch"] for client in clients}

    call_command("rotate_sync_epoch")

    new_epochs = {pull(client)["syncEpoch"] for client in clients}
    assert len(old_epochs | new_epochs) == 4


def test_keeps_records(phone):
    batch = build_batch()
    push(phone, **batch)

    call_command("rotate_sync_epoch")

    assert pull(phone)["orders"] == batch["orders"]
