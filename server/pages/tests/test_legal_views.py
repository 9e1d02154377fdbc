import pytest

parametrize_pages = pytest.mark.parametrize("path", ["/privacy", "/terms"])


@parametrize_pages
def test_is_public_and_names_operator(client, path):
    response = client.get(path)

    assert response.status_code == 200
    assert "Example Software Ltd" in response.text
    assert "mailto:support@example.com" in response.text


@parametrize_pages
def test_escapes_operator_name(client, settings, path):
    settings.OPERATOR_NAME = "Nuts & <Bolts>"

    assert "Nuts &amp; &lt;Bolts&gt;" in client.get(path).text


@parametrize_pages
def test_marks_current_page_in_navigation(client, path):
    assert f'href="{path}" aria-current="page"' in client.get(path).text


@parametrize_pages
def test_sets_no_cookie(client, path):
    assert not client.get(path).cookies


def test_privacy_policy_quotes_enforced_lifetimes(client):
    text = client.get("/privacy").text

    assert "Valid for 10 minutes" in text
    assert "after 180 days without use, and a browser\u2019s after 30 days" in text
