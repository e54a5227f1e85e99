import pytest

from tests.support.accounts import post_sign_in, post_sign_up
from tests.support.client import ApiClient, get_error_code, read_json
from tests.support.factory import generate_email, generate_password


@pytest.mark.parametrize("email", ["taro@example.com", "ｔａｒｏ＠ｅｘａｍｐｌｅ．ｃｏｍ"])
async def test_sign_in_ignores_email_case_width_and_spaces(guest_client, email):
    password = generate_password()
    created = read_json(await post_sign_up(guest_client, email="Taro@Example.com ", password=password))

    signed_in = read_json(await post_sign_in(guest_client, email, password))

    assert signed_in["profile"]["id"] == created["profile"]["id"]


async def test_sign_in_refuses_wrong_password(guest_client):
    await post_sign_up(guest_client, email="taro@example.com")

    response = await post_sign_in(guest_client, "taro@example.com", generate_password())

    assert (response.status_code, get_error_code(response)) == (401, "invalid_credentials")


async def test_sign_in_does_not_reveal_whether_account_exists(guest_client):
    await post_sign_up(guest_client, email="taro@example.com")

    known_response = await post_sign_in(guest_client, "taro@example.com", generate_password())
    unknown_response = await post_sign_in(guest_client, generate_email(), generate_password())

    assert known_response.json() == unknown_response.json()


async def test_sign_in_does_not_truncate_password(guest_client):
    password = generate_password().ljust(72, "x")
    await post_sign_up(guest_client, email="taro@example.com", password=password)

    response = await post_sign_in(guest_client, "taro@example.com", password + "y")

    assert get_error_code(response) == "invalid_credentials"


async def test_token_expires_after_30_days(member_client, clock):
    clock.advance_time(days=30)

    assert get_error_code(await member_client.get("/me")) == "unauthorized"


async def test_refreshed_token_outlives_original(app, member_client, clock):
    clock.advance_time(days=29)
    session = await member_client.post_json("/auth/refresh")
    clock.advance_time(days=29)

    response = await ApiClient(app, access_token=session["access_token"]).get("/me")

    assert response.status_code == 200


async def test_token_with_wrong_signature_is_refused(app, member_client):
    header, payload, signature = member_client.access_token.split(".")

    response = await ApiClient(app, access_token=f"{header}.{payload}.{signature[::-1]}").get("/me")

    assert get_error_code(response) == "unauthorized"
