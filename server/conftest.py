import hypothesis
import pytest
from rest_framework.test import APIClient

from testing.clients import EMAIL, OTHER_EMAIL, create_account, create_phone_client

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=100,
    suppress_health_check=list(hypothesis.HealthCheck),
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def api_client(db):
    """A client that is not signed in."""
    return APIClient(enforce_csrf_checks=True)


@pytest.fixture
def account(db):
    return create_account(EMAIL)


@pytest.fixture
def phone(account):
    """A client with a bearer token of `account`."""
    return create_phone_client(account)


@pytest.fixture
def browser(account):
    """A client with a session cookie of `account`."""
    client = APIClient(enforce_csrf_checks=True)
    client.force_login(account)
    client.credentials(HTTP_X_CSRFTOKEN=client.get("/auth/session").cookies["csrftoken"].value)
    return client


@pytest.fixture
def other_account_phone(db):
    return create_phone_client(create_account(OTHER_EMAIL))
