from testing.clients import EMAIL, create_phone_client, pull, push, request_code
from testing.records import build_record


def sign_out(client, everywhere):
    return client.post("/auth/sign-out", {"everywhere": everywhere})


def get_statuses(*clients):
    return [client.get("/sync").status_code for client in clients]


def test_requires_sign_in(api_client):
    assert sign_out(api_client, everywhere=True).status_code == 401


def test_phone_ends_only_its_own_token(account, phone, browser):
    second_phone = create_phone_client(account)

    assert sign_out(phone, everywhere=False).status_code == 204
    assert get_statuses(phone, second_phone, browser) == [401, 200, 200]


def test_browser_ends_only_its_own_session(phone, browser):
    session_id = browser.cookies["sessionid"].value

    sign_out(browser, everywhere=False)

    browser.cookies["sessionid"] = session_id
    assert get_statuses(browser, phone) == [401, 200]


def test_everywhere_ends_all_tokens_and_sessions(account, phone, browser, other_account_phone):
    second_phone = create_phone_client(account)

    sign_out(phone, everywhere=True)

    assert get_statuses(phone, second_phone, browser, other_account_phone) == [401, 401, 401, 200]


def test_records_are_there_at_next_sign_in(api_client, phone):
    order = build_record("orders")
    push(phone, orders=[order])
    sign_out(phone, everywhere=True)

    grant = api_client.post("/auth/verify", {"email": EMAIL, "code": request_code(api_client)})

    api_client.credentials(HTTP_AUTHORIZATION=f"Bearer {grant.json()['token']}")
    assert pull(api_client)["orders"] == [order]
