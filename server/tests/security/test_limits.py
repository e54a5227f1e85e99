import asyncio

import pytest
from httpx import AsyncClient

from tests.support.accounts import post_sign_in
from tests.support.client import count_outcomes
from tests.support.factory import generate_password


@pytest.fixture
async def blocked_email(guest_client, member_client, password):
    for _ in range(10):
        await post_sign_in(guest_client, member_client.profile.email, generate_password())
    return member_client.profile.email


async def test_concurrent_guesses_stop_at_10(guest_client):
    responses = await asyncio.gather(
        *(post_sign_in(guest_client, "taro@example.com", generate_password()) for _ in range(15))
    )

    assert count_outcomes(responses) == {"invalid_credentials": 10, "rate_limited": 5}


async def test_sign_in_limit_ends_after_15_minutes(guest_client, blocked_email, password, clock):
    clock.advance_time(minutes=15)

    assert (await post_sign_in(guest_client, blocked_email, password)).is_success


async def test_successful_sign_ins_are_not_counted(guest_client, member_client, password):
    responses = await asyncio.gather(
        *(post_sign_in(guest_client, member_client.profile.email, password) for _ in range(15))
    )

    assert count_outcomes(responses) == {"success": 15}


async def test_sign_in_limit_holds_on_another_worker(socket_worker, blocked_email, password):
    async with AsyncClient(base_url=socket_worker.http_url, trust_env=False) as client:
        response = await post_sign_in(client, blocked_email, password)

    assert response.status_code == 429


async def test_sign_in_limit_uses_client_address_from_reverse_proxy(socket_worker, blocked_email, password):
    headers = {"X-Forwarded-For": "203.0.113.7"}
    async with AsyncClient(base_url=socket_worker.http_url, headers=headers, trust_env=False) as client:
        response = await post_sign_in(client, blocked_email, password)

    assert response.status_code == 200


async def test_121st_auth_request_in_one_minute_is_refused(guest_client):
    responses = [await guest_client.post("/auth/refresh") for _ in range(121)]

    assert count_outcomes(responses) == {"unauthorized": 120, "rate_limited": 1}


async def test_json_body_over_64_kib_is_refused(member_client):
    assert (await member_client.patch("/me", json={"padding": "x" * 65_536})).status_code == 413


async def test_chunked_body_is_refused_without_reading_all_of_it(member_client):
    sent_chunks = []

    async def generate_chunks():
        for _ in range(1000):
            sent_chunks.append(b" " * 16_384)
            yield sent_chunks[-1]

    response = await member_client.patch("/me", content=generate_chunks(), headers={"Content-Type": "application/json"})

    assert (response.status_code, len(sent_chunks)) == (413, 5)


async def test_upload_limit_does_not_apply_to_json_route(guest_client):
    response = await guest_client.patch("/staff/slots/photo", json={"padding": "x" * 100_000})

    assert response.status_code == 413
