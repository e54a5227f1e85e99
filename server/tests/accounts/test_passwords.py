import pytest

from tests.support.accounts import post_sign_in
from tests.support.client import ApiClient, get_error_code, read_json
from tests.support.factory import generate_email, generate_password


async def post_change(client, current_password, new_password=None):
    return await client.post(
        "/me/password", json={"current_password": current_password, "new_password": new_password or generate_password()}
    )


async def post_reset(client, email, code, new_password=None):
    return await client.post(
        "/auth/password-reset", json={"email": email, "code": code, "new_password": new_password or generate_password()}
    )


@pytest.fixture
def email(member_client):
    return member_client.profile.email


@pytest.fixture
async def reset_code(guest_client, email, mailer):
    await guest_client.post("/auth/password-reset/code", json={"email": email})
    return mailer.get_last_code()


async def test_changed_password_signs_in(guest_client, member_client, email, password):
    new_password = generate_password()
    await post_change(member_client, password, new_password)

    assert (await post_sign_in(guest_client, email, new_password)).is_success


async def test_change_needs_current_password(member_client, password):
    assert get_error_code(await post_change(member_client, generate_password())) == "invalid_credentials"


async def test_change_replaces_older_token(app, member_client, password):
    new_client = ApiClient(app, access_token=read_json(await post_change(member_client, password))["access_token"])

    assert [(await client.get("/me")).status_code for client in (member_client, new_client)] == [401, 200]


async def test_change_closes_sockets(socket_worker, member_client, password):
    device = await socket_worker.connect_device(member_client)

    await post_change(member_client, password)

    assert await device.get_close_code() == 4401


async def test_reset_password_signs_in(guest_client, email, reset_code):
    new_password = generate_password()
    await post_reset(guest_client, email, reset_code, new_password)

    assert (await post_sign_in(guest_client, email, new_password)).is_success


async def test_reset_ends_older_token(guest_client, member_client, email, reset_code):
    await post_reset(guest_client, email, reset_code)

    assert (await member_client.get("/me")).status_code == 401


async def test_reset_code_works_once(guest_client, email, reset_code):
    await post_reset(guest_client, email, reset_code)

    assert get_error_code(await post_reset(guest_client, email, reset_code)) == "invalid_code"


async def test_verification_code_does_not_reset_password(guest_client, member_client, email, mailer):
    await member_client.post("/me/email/code")

    assert get_error_code(await post_reset(guest_client, email, mailer.get_last_code())) == "invalid_code"


async def test_code_requests_do_not_reveal_account_even_beyond_daily_limit(guest_client, email):
    addresses = [generate_email(), *[email] * 6]

    responses = [await guest_client.post("/auth/password-reset/code", json={"email": address}) for address in addresses]

    assert {response.status_code for response in responses} == {204}


async def test_refused_reset_does_not_reveal_account(guest_client, email):
    known_response = await post_reset(guest_client, email, "000000")
    unknown_response = await post_reset(guest_client, generate_email(), "000000")

    assert known_response.json() == unknown_response.json()
