import pytest

INDEX_HTML = b"<!doctype html><title>Dashboard</title>"
SCRIPT_PATH = "/assets/index-4f9a1c.js"


@pytest.fixture
def built_dashboard(settings, tmp_path):
    directory = tmp_path / "dist"
    (directory / "assets").mkdir(parents=True)
    (directory / "index.html").write_bytes(INDEX_HTML)
    (directory / SCRIPT_PATH.lstrip("/")).write_text("export {};")
    settings.DASHBOARD_DIRECTORY = settings.WHITENOISE_ROOT = directory


@pytest.mark.usefixtures("built_dashboard")
@pytest.mark.parametrize("path", ["/", "/orders", "/orders/12?view=table", "/account", "/syncing"])
def test_page_path_gets_uncached_index(client, path):
    response = client.get(path)

    assert (response.content, response["Cache-Control"]) == (INDEX_HTML, "no-cache")


@pytest.mark.usefixtures("built_dashboard")
def test_hashed_asset_is_immutable(client):
    assert "immutable" in client.head(SCRIPT_PATH)["Cache-Control"]


@pytest.mark.usefixtures("built_dashboard")
@pytest.mark.parametrize("path", ["/assets/old-build.js", "/auth/unknown", "/sync/", "/media/x"])
def test_missing_asset_or_api_path_is_404(client, path):
    response = client.get(path)

    assert (response.status_code, response.json()["code"]) == (404, "notFound")


@pytest.mark.usefixtures("built_dashboard")
@pytest.mark.parametrize("path", ["/orders", "/index.html", "/privacy"])
def test_page_allows_only_own_scripts_and_no_framing(client, path):
    directives = client.head(path)["Content-Security-Policy"].split("; ")

    assert {"script-src 'self'", "frame-ancestors 'none'"} <= set(directives)


def test_explains_missing_build(client):
    response = client.get("/")

    assert response.status_code == 404
    assert "DASHBOARD_DIRECTORY" in response.text
