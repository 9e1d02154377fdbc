"""No input causes a 500. The test client re-raises any exception that would have been one."""

import pytest
from hypothesis import given
from hypothesis import strategies as st

from testing.clients import EMAIL, EMPTY_BATCH, post_json, push, put_logo
from testing.records import FIELD_PATHS, build_changed_record, build_image

texts = st.text(st.characters(exclude_categories=()) | st.sampled_from("\0\ud83d\n@.-:TZ09"))
json_values = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats(allow_nan=False, allow_infinity=False)
    | texts,
    lambda children: st.lists(children, max_size=3) | st.dictionaries(texts, children, max_size=3),
    max_leaves=6,
)


@pytest.mark.parametrize(
    ("path", "valid_body"),
    [
        ("/auth/code", {"email": EMAIL, "language": "en"}),
        ("/auth/verify", {"email": EMAIL, "code": "123456"}),
        ("/sync", {**EMPTY_BATCH, "profile": None}),
    ],
)
@given(data=st.data())
def test_any_value_in_body(phone, path, valid_body, data):
    changes = data.draw(st.dictionaries(st.sampled_from(list(valid_body)), json_values, min_size=1))

    assert post_json(phone, path, {**valid_body, **changes}).status_code < 500


@given(local_part=texts, domain=texts | st.just("example.com"))
def test_any_email_address(api_client, local_part, domain):
    response = post_json(api_client, "/auth/code", {"email": f"{local_part}@{domain}"})

    assert response.status_code < 500


@given(path=st.sampled_from(FIELD_PATHS), value=json_values)
def test_any_value_in_record(phone, path, value):
    collection, field_path = path.split(".", 1)
    record = build_changed_record(collection, {field_path: value})

    result = push(phone, **{collection: record if collection == "profile" else [record]})

    assert all(rejection["errors"] for rejection in result["rejected"])


@given(body=st.binary())
def test_any_bytes_as_body(phone, body):
    assert phone.post("/sync", body, content_type="application/json").status_code == 400


@given(since=st.text() | st.datetimes(timezones=st.timezones()).map(lambda time: time.isoformat()))
def test_any_cursor(phone, since):
    assert phone.get("/sync", {"since": since}).status_code in (200, 400)


@given(header_name=st.sampled_from(["Authorization", "Content-Type", "Cookie"]), value=st.binary())
def test_any_header(api_client, header_name, value):
    prefix = {"Authorization": "Bearer ", "Content-Type": "", "Cookie": "sessionid="}[header_name]
    headers = {header_name: prefix + value.decode("latin-1")}

    assert api_client.post("/sync", EMPTY_BATCH, headers=headers).status_code < 500


@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize("image_format", ["PNG", "JPEG"])
@given(data=st.data())
def test_any_damage_to_logo(phone, image_format, data):
    content = bytearray(build_image(image_format))
    indexes = st.integers(0, len(content) - 1)
    for index, byte in data.draw(st.dictionaries(indexes, st.integers(0, 255), max_size=8)).items():
        content[index] = byte

    assert put_logo(phone, bytes(content)).status_code in (200, 400)
