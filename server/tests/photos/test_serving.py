from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from tests.support.photos import build_image, upload_photo


@pytest.fixture
async def photo_id(staff_client):
    return await upload_photo(staff_client, build_image((960, 480)))


async def test_thumbnail_is_scaled_down(guest_client, photo_id):
    response = await guest_client.get(f"/photos/{photo_id}/thumbnail")

    assert Image.open(BytesIO(response.content)).size == (480, 240)


async def test_photo_is_cacheable(guest_client, photo_id):
    response = await guest_client.get(f"/photos/{photo_id}/full")

    assert "immutable" in response.headers["Cache-Control"]


async def test_unknown_photo_is_not_found(guest_client):
    assert (await guest_client.get(f"/photos/{uuid4()}/full")).status_code == 404
