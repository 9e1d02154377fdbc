import json

import pytest
from django.test import RequestFactory

from config.wsgi import application


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    "parameter", ["charset=utf-8", "charset=utf-16", "charset=hex", "name*=unknown''%41"]
)
def test_ignores_content_type_parameter(parameter):
    body = json.dumps({"email": "owner@example.com"})
    environ = RequestFactory().post("/auth/code?a=%41", body, "application/json").environ
    environ["CONTENT_TYPE"] += f"; {parameter}"
    statuses = []

    application(environ, lambda status, headers: statuses.append(status))

    assert statuses == ["204 No Content"]
