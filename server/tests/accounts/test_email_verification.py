import pytest

from tests.support.client import get_error_code, read_json

FULL_WIDTH_DIGITS = str.maketrans("0123456789", "０１２３４５６７８９")


@pytest.fixture
async def code(member_client, mailer):
    await member_client.post("/me/email/code")
    return mailer.get_last_code()


async def post_code(client, code):
    return await client.post("/me/email/verify", json={"code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_code_verifies_email(member_client, code):
    assert read_json(await post_code(member_client, code))["is_email_verified"]


async def test_full_width_code_is_accepted(member_client, code):
    assert (await post_code(member_client, code.translate(FULL_WIDTH_DIGITS))).is_success


async def test_code_expires_after_15_minutes(member_client, code, clock):
    clock.advance_time(minutes=15)

    assert get_error_code(await post_code(member_client, code)) == "invalid_code"


@pytest.mark.parametrize(("wrong_attempt_count", "expected"), [(4, None), (5, "invalid_code")])
async def test_code_allows_5_attempts(member_client, code, wrong_attempt_count, expected):
    for _ in range(wrong_attempt_count):
        await post_code(member_client, build_wrong_code(code))

    assert get_error_code(await post_code(member_client, code)) == expected


async def test_code_of_another_account_is_refused(other_member_client, code):
    assert get_error_code(await post_code(other_member_client, code)) == "invalid_code"


async def test_sixth_code_in_one_day_is_refused(member_client):
    responses = [await member_client.post("/me/email/code") for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
