"""Walks every route in openapi.json, so that a new route is protected unless it is listed here as public."""

import json

import pytest

from dev.settings import SERVER_DIRECTORY
from tests.support.photos import build_image
from tests.support.schedules import EVENING_SCHEDULE

OPENAPI_PATHS = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())["paths"]
ROUTES = {f"{method.upper()} {path}" for path, operations in OPENAPI_PATHS.items() for method in operations}

PUBLIC_ROUTES = {
    "GET /coupons",
    # The socket authenticates in its first message.
    "GET /events",
    "GET /facilities",
    "GET /facilities/{facility_id}",
    "GET /geocode",
    "GET /geocode/nearest",
    "GET /geocode/suggestions",
    "GET /health",
    "GET /menu-items",
    "GET /photos/{photo_id}/{size}",
    "GET /pickup-times",
    "GET /slots",
    "GET /slots/availability",
    "POST /auth/login",
    "POST /auth/password-reset",
    "POST /auth/password-reset/code",
    "POST /auth/signup",
}
# The path parameter of these routes names nothing that belongs to another caller.
UNOWNED_ROUTES = {
    "DELETE /favorites/{facility_id}",
    "DELETE /me/devices/{channel_id}",
    "POST /coupons/{coupon_id}/claim",
    "PUT /favorites/{facility_id}",
    "PUT /staff/days/{date}",
}
STAFF_ROUTES = {route for route in ROUTES if " /staff/" in route}
OWNED_ROUTES = {route for route in ROUTES if "{" in route} - PUBLIC_ROUTES - UNOWNED_ROUTES


@pytest.fixture
def find_unexpected_statuses(resource_ids):
    path_values = resource_ids | {"action": "cancel", "channel_id": "phone-1", "date": "2027-01-08"}
    # Unknown fields are ignored, so this one body is valid for every route in OWNED_ROUTES.
    body = EVENING_SCHEDULE | {
        "slot_id": resource_ids["slot_id"],
        "party_size": 1,
        "title": "Title",
        "discount_text": "Text",
        "valid_until": "2027-02-01",
    }

    async def send_requests(client, routes, expected_status):
        status_by_route = {}
        for route in routes:
            method, path = route.format_map(path_values).split()
            payload = {"files": {"file": build_image()}} if "/photo" in path else {"json": body}
            status_by_route[route] = (await client.request(method, path, **payload)).status_code
        assert status_by_route
        return {route: status for route, status in status_by_route.items() if status != expected_status}

    return send_requests


async def test_routes_that_are_not_public_refuse_guest(guest_client, find_unexpected_statuses):
    assert await find_unexpected_statuses(guest_client, ROUTES - PUBLIC_ROUTES, 401) == {}


async def test_staff_routes_refuse_member(member_client, find_unexpected_statuses):
    assert await find_unexpected_statuses(member_client, STAFF_ROUTES, 403) == {}


async def test_another_members_ids_are_not_found(other_member_client, find_unexpected_statuses):
    assert await find_unexpected_statuses(other_member_client, OWNED_ROUTES - STAFF_ROUTES, 404) == {}


async def test_another_facilitys_ids_are_not_found(factory, find_unexpected_statuses):
    other_staff_client = await factory.create_staff_client(await factory.create_facility())

    assert await find_unexpected_statuses(other_staff_client, OWNED_ROUTES & STAFF_ROUTES, 404) == {}
