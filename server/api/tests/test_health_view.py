from django.db import OperationalError, connection


def test_reports_ok(api_client):
    assert api_client.get("/health").json() == {"status": "ok"}


def test_is_503_when_database_fails(api_client):
    def fail_query(*args):
        raise OperationalError("connection to db.example.com refused")

    with connection.execute_wrapper(fail_query):
        response = api_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "databaseUnavailable")
    assert "db.example.com" not in response.text
