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
