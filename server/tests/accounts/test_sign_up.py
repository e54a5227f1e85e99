import pytest

from tests.support.accounts import post_sign_up
from tests.support.client import ApiClient, get_error_code, read_json


async def test_sign_up_returns_usable_token(app, guest_client):
    session = read_json(await post_sign_up(guest_client))

    profile = await ApiClient(app, access_token=session["access_token"]).get_json("/me")

    assert profile["id"] == session["profile"]["id"]


async def test_sign_up_refuses_duplicate_email(guest_client, member_client):
    response = await post_sign_up(guest_client, email=member_client.profile.email.upper())

    assert (response.status_code, get_error_code(response)) == (409, "duplicate_email")


async def test_sign_up_ignores_role_and_points_balance(guest_client):
    profile = read_json(await post_sign_up(guest_client, role="staff", points_balance=999))["profile"]

    assert (profile["role"], profile["points_balance"]) == ("member", 0)


async def test_sign_up_refuses_password_over_72_bytes(guest_client):
    response = await post_sign_up(guest_client, password="あ" * 25)

    assert "72 bytes" in response.json()["field_errors"]["password"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("email", "not-an-email"),
        ("password", "7 chars"),
        ("password", "contains\0nul"),
        ("display_name", "  "),
        ("display_name", "x" * 101),
        ("display_name", "contains\0nul"),
    ],
)
async def test_sign_up_names_invalid_field(guest_client, field_name, value):
    response = await post_sign_up(guest_client, **{field_name: value})

    assert (response.status_code, list(response.json()["field_errors"])) == (422, [field_name])
