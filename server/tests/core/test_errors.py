from dev.databases import build_database_url
from sorosoro.main import create_app
from tests.support.client import ApiClient, get_error_code


async def test_unknown_route_uses_error_shape(guest_client):
    response = await guest_client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_malformed_json_is_validation_error(guest_client):
    response = await guest_client.post("/auth/login", content="{", headers={"Content-Type": "application/json"})

    assert (response.status_code, get_error_code(response)) == (422, "validation_failed")


async def test_health_answers_200_with_database(guest_client):
    assert (await guest_client.get("/health")).status_code == 200


async def test_health_answers_503_without_database(settings, clock, mailer):
    broken_settings = settings.model_copy(update={"database_url": build_database_url("sorosoro_missing")})

    response = await ApiClient(create_app(broken_settings, clock, mailer)).get("/health")

    assert response.status_code == 503
