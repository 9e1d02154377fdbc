"""The production settings with values for pytest and mypy. Only DATABASE_URL is inherited."""

import os

os.environ.setdefault("DATABASE_URL", "postgres:///layerworth")
os.environ.update(
    SECRET_KEY="test-only",
    ALLOWED_HOSTS="testserver",
    EMAIL_URL="memorymail://",
    MEDIA_ROOT="/nonexistent",
    DASHBOARD_DIRECTORY="/nonexistent",
    OPERATOR_NAME="Example Software Ltd",
    OPERATOR_EMAIL="support@example.com",
    REQUIRE_HTTPS="false",
)

from config.settings import *  # noqa: F403

REST_FRAMEWORK["TEST_REQUEST_DEFAULT_FORMAT"] = "json"  # noqa: F405
# Lets two checkouts run their tests at once on one PostgreSQL server.
DATABASES["default"]["TEST"] = {"NAME": f"layerworth_pytest_{os.getpid()}"}  # noqa: F405
