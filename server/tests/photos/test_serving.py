from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from sorosoro.photos.storage import save_photo


@pytest.fixture
def photo_id(settings):
    photo_id = uuid4()
    save_photo(settings.media_directory, photo_id, Image.new("RGB", (960, 480)))
    return photo_id


async def test_thumbnail_is_scaled_down(guest_client, photo_id):
    response = await guest_client.get(f"/photos/{photo_id}/thumbnail")

    assert Image.open(BytesIO(response.content)).size == (480, 240)


async def test_photo_is_cacheable(guest_client, photo_id):
    response = await guest_client.get(f"/photos/{photo_id}/full")

    assert "immutable" in response.headers["Cache-Control"]


async def test_unknown_photo_is_not_found(guest_client):
    assert (await guest_client.get(f"/photos/{uuid4()}/full")).status_code == 404
