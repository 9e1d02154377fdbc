"""Loads the production settings in a process of their own, from nothing but the environment."""

import subprocess
import sys

import pytest
from django.conf import settings

REQUIRED_ENVIRONMENT = {
    "DATABASE_URL": "postgres:///unused",
    "SECRET_KEY": "abcdefghijklmnopqrstuvwxyz-0123456789-ABCDEFGHIJKLMNOPQRSTUVWXYZ",
    "ALLOWED_HOSTS": "testserver",
    "EMAIL_URL": "smtp+tls://user:password@mail.example.com:587",
    "MEDIA_ROOT": "/nonexistent",
    "OPERATOR_NAME": "Example Software Ltd",
    "OPERATOR_EMAIL": "support@example.com",
}


def run_manage(arguments, environment):
    command = [sys.executable, "manage.py", *arguments]
    return subprocess.run(
        command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
    )


def evaluate(expression, **environment):
    script = (
        f"from django.conf import settings; from django.test import Client; print({expression})"
    )
    result = run_manage(["shell", "-v0", "-c", script], {**REQUIRED_ENVIRONMENT, **environment})
    assert result.returncode == 0, result.stderr
    return result.stdout.strip()


def test_passes_deploy_check():
    result = run_manage(["check", "--deploy", "--fail-level=WARNING"], REQUIRED_ENVIRONMENT)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", REQUIRED_ENVIRONMENT)
def test_names_missing_variable(name):
    environment = {key: value for key, value in REQUIRED_ENVIRONMENT.items() if key != name}

    assert f"Set the {name} environment variable" in run_manage(["check"], environment).stderr


def test_secret_key_may_start_with_dollar_sign():
    assert evaluate("settings.SECRET_KEY", SECRET_KEY="$abc") == "$abc"


@pytest.mark.parametrize(("proxy_count", "expected_status"), [("0", "301"), ("1", "200")])
def test_trusts_forwarded_scheme_only_from_declared_proxy(proxy_count, expected_status):
    expression = "Client().get('/terms', headers={'X-Forwarded-Proto': 'https'}).status_code"

    assert evaluate(expression, TRUSTED_PROXY_COUNT=proxy_count) == expected_status
