import json
import re
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.contrib.auth.hashers import make_password
from django.core import mail
from django.db import connection
from rest_framework.test import APIClient

from accounts.models import Account
from accounts.tokens import issue_token

EMAIL = "owner@example.com"
OTHER_EMAIL = "other@example.com"
EMPTY_BATCH = {"printers": [], "materials": [], "hardware": [], "orders": []}


def create_account(email):
    return Account.objects.create(email=email, password=make_password(None))


def create_phone_client(account):
    client = APIClient(enforce_csrf_checks=True)
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_token(account)}")
    return client


def post_json(client, path, body):
    """Unlike DRF's test renderer, `json.dumps` can send an unpaired surrogate."""
    return client.post(path, json.dumps(body), content_type="application/json")


def find_code(text):
    return re.search(r"^\d{6}\b", text, re.MULTILINE).group()


def request_code(client, email=EMAIL):
    assert client.post("/auth/code", {"email": email}).status_code == 204
    return find_code(mail.outbox[-1].body)


def make_wrong_code(code):
    return "000000" if code != "000000" else "000001"


def push(client, since=None, **records):
    path = "/sync" if since is None else f"/sync?since={since}"
    response = post_json(client, path, {**EMPTY_BATCH, **records})
    assert response.status_code == 200, response.content
    return response.json()


def pull(client, since=None):
    response = client.get("/sync", {} if since is None else {"since": since})
    assert response.status_code == 200, response.content
    return response.json()


def put_logo(client, content, content_type="application/octet-stream"):
    return client.put("/media/logo", content, content_type=content_type)


def run_concurrently(tasks):
    """Starts the tasks together, each on its own database connection, and returns their results."""
    barrier = Barrier(len(tasks))

    def run_task(task):
        try:
            barrier.wait()
            return task()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(tasks)) as executor:
        return list(executor.map(run_task, tasks))
