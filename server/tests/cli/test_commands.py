from uuid import uuid4

from tests.support.accounts import post_sign_in
from tests.support.client import read_json
from tests.support.factory import generate_password

FACILITY_OPTIONS = ["--name", "Clinic", "--category", "hospital", "--address", "1-1 Jinnan", "--lng", "139.7"]
STAFF_OPTIONS = ["--email", "staff@example.com", "--display-name", "Kenji", "--password-stdin"]


async def test_create_facility_starts_with_feature_flags_off(run_command, guest_client):
    result = await run_command("create-facility", *FACILITY_OPTIONS, "--lat", "35.6")

    facility = await guest_client.get_json(f"/facilities/{result.stdout.splitlines()[-1]}")

    assert not any(facility[flag] for flag in ("queue_enabled", "reserve_enabled", "takeout_enabled"))


async def test_create_facility_names_invalid_option(run_command):
    result = await run_command("create-facility", *FACILITY_OPTIONS, "--lat", "91")

    assert (result.exit_code, result.stderr) == (1, "Error: lat: Input should be less than or equal to 90\n")


async def test_create_staff_ties_account_to_facility(run_command, guest_client, facility):
    password = generate_password()
    await run_command("create-staff", "--facility-id", facility.id, *STAFF_OPTIONS, stdin=f"{password}\n")

    profile = read_json(await post_sign_in(guest_client, "staff@example.com", password))["profile"]

    assert (profile["role"], profile["facility_id"]) == ("staff", str(facility.id))


async def test_create_staff_refuses_unknown_facility(run_command):
    result = await run_command("create-staff", "--facility-id", uuid4(), *STAFF_OPTIONS, stdin=generate_password())

    assert "was not found" in result.stderr


async def test_serve_names_missing_setting(run_command):
    result = await run_command("serve", JWT_SECRET=None)

    assert "JWT_SECRET: Field required" in result.stderr


async def test_serve_refuses_short_jwt_secret(run_command):
    result = await run_command("serve", JWT_SECRET="short")

    assert "must be at least 32 bytes" in result.stderr


async def test_migrate_needs_only_database_url(run_command):
    assert (await run_command("migrate")).exit_code == 0


async def test_create_coupon_lists_coupon_without_facility(run_command, guest_client):
    options = ["--title", "Any visit", "--discount-text", "¥300 off", "--valid-until", "2099-01-01"]
    await run_command("create-coupon", *options, "--points-cost", "100")

    [coupon] = await guest_client.get_items("/coupons")

    assert (coupon["facility_id"], coupon["genre"], coupon["points_cost"]) == (None, "all", 100)
