import hashlib
import struct
import zlib

import pytest
from PIL import Image

from logos.images import MAX_LOGO_BYTES
from testing.clients import put_logo
from testing.records import build_image

PNG = build_image("PNG")
JPEG = build_image("JPEG")
OTHER_PNG = build_image("PNG", colour="teal")


def read_logo(client):
    return client.get("/media/logo").content


def declare_png_size(width, height):
    """Returns a small PNG whose header claims another size."""
    header = b"IHDR" + struct.pack(">II", width, height) + PNG[24:29]
    return PNG[:12] + header + struct.pack(">I", zlib.crc32(header)) + PNG[33:]


def test_requires_sign_in(api_client):
    assert put_logo(api_client, PNG).status_code == 401
    assert api_client.get("/media/logo").status_code == 401


def test_put_returns_url_and_hash(phone):
    assert put_logo(phone, PNG).json() == {
        "url": "http://testserver/media/logo",
        "hash": hashlib.sha256(PNG).hexdigest(),
    }


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [
        pytest.param(PNG, "image/png", id="PNG"),
        pytest.param(build_image("PNG", mode="RGBA"), "image/png", id="PNG with alpha"),
        pytest.param(build_image("PNG", mode="P"), "image/png", id="PNG with palette"),
        pytest.param(JPEG, "image/jpeg", id="JPEG"),
        pytest.param(build_image("JPEG", progressive=True), "image/jpeg", id="progressive JPEG"),
        pytest.param(build_image("JPEG", mode="CMYK"), "image/jpeg", id="CMYK JPEG"),
        pytest.param(
            build_image("MPO", save_all=True, append_images=[Image.new("RGB", (8, 8))]),
            "image/jpeg",
            id="camera JPEG with preview",
        ),
    ],
)
def test_get_returns_unchanged_bytes_with_detected_type(phone, content, expected_type):
    put_logo(phone, content, content_type="text/html")

    response = phone.get("/media/logo", headers={"Accept": "image/*"})

    assert (response.content, response["Content-Type"]) == (content, expected_type)


def test_etag_is_hash(phone):
    logo_hash = put_logo(phone, PNG).json()["hash"]

    assert phone.get("/media/logo")["ETag"] == f'"{logo_hash}"'


def test_get_is_404_without_logo(phone):
    response = phone.get("/media/logo")

    assert (response.status_code, response.json()["code"]) == (404, "notFound")


def test_get_is_404_when_file_is_lost(phone, media_root):
    put_logo(phone, PNG)
    next(media_root.glob("logos/*")).unlink()

    assert phone.get("/media/logo").status_code == 404


def test_put_replaces_logo_and_its_file(phone, media_root, django_capture_on_commit_callbacks):
    put_logo(phone, PNG)

    with django_capture_on_commit_callbacks(execute=True):
        put_logo(phone, JPEG)

    assert read_logo(phone) == JPEG
    assert [path.read_bytes() for path in media_root.glob("logos/*")] == [JPEG]


def test_other_account_cannot_read_logo(phone, other_account_phone):
    url = put_logo(phone, PNG).json()["url"]

    assert other_account_phone.get(url).status_code == 404


def test_other_account_cannot_overwrite_logo(phone, other_account_phone):
    put_logo(phone, PNG)

    put_logo(other_account_phone, OTHER_PNG)

    assert read_logo(phone) == PNG


def test_file_is_not_served_by_name(phone, media_root):
    put_logo(phone, PNG)
    file_name = next(media_root.glob("logos/*")).name

    assert phone.get(f"/media/logos/{file_name}").status_code == 404


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="SVG"),
        pytest.param(build_image("GIF"), id="GIF"),
        pytest.param(build_image("WEBP"), id="WebP"),
        pytest.param(PNG[:50], id="truncated PNG"),
        pytest.param(JPEG[:-30], id="truncated JPEG"),
    ],
)
def test_invalid_image_is_400_and_keeps_logo(phone, content):
    put_logo(phone, PNG)

    response = put_logo(phone, content)

    assert (response.status_code, response.json()["code"]) == (400, "invalidLogo")
    assert read_logo(phone) == PNG


def test_accepts_25_megapixels(phone):
    assert put_logo(phone, build_image(size=(5000, 5000), mode="1", colour=0)).status_code == 200


@pytest.mark.parametrize("size", [(5000, 5001), (10_000, 10_000), (100_000, 100_000)])
def test_refuses_more_pixels(phone, size):
    response = put_logo(phone, declare_png_size(*size))

    assert response.json()["detail"] == "The logo exceeds the limit of 25000000 pixels."


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_limits_size_to_two_mebibytes(phone, extra_bytes, expected_status):
    content = PNG.ljust(MAX_LOGO_BYTES + extra_bytes, b"\0")

    assert put_logo(phone, content).status_code == expected_status
