from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.client import get_error_code
from tests.support.photos import build_image, has_photo_file, post_photo, upload_photo

ROTATED_90_DEGREES = 6


@pytest.fixture
async def stored_phone_photo(staff_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_90_DEGREES
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (35, 39, 32)}
    photo_id = await upload_photo(staff_client, build_image((40, 20), exif=exif, xmp=b"<gps/>"))
    return Image.open(BytesIO((await staff_client.get(f"/photos/{photo_id}/full")).content))


def test_sideways_jpeg_is_stored_upright(stored_phone_photo):
    assert stored_phone_photo.size == (20, 40)


def test_metadata_is_removed(stored_phone_photo):
    assert stored_phone_photo.info.keys().isdisjoint({"exif", "xmp"})


@pytest.mark.parametrize(("image_format", "mode"), [("PNG", "P"), ("PNG", "RGBA"), ("JPEG", "CMYK"), ("WEBP", "RGB")])
async def test_other_formats_and_modes_are_accepted(staff_client, image_format, mode):
    assert (await post_photo(staff_client, build_image(image_format=image_format, mode=mode))).is_success


REFUSED_FILES = {
    "text": (lambda: b"not an image", "invalid_image"),
    "truncated": (lambda: build_image((800, 800))[:1500], "invalid_image"),
    "81 megapixels": (lambda: build_image((9000, 9000), "PNG", "1"), "payload_too_large"),
    "21 MiB": (lambda: build_image() + bytes(21 * 1024 * 1024), "payload_too_large"),
}


@pytest.mark.parametrize(("build_content", "expected"), REFUSED_FILES.values(), ids=REFUSED_FILES)
async def test_refused_file_writes_no_file(staff_client, settings, build_content, expected):
    earlier_paths = set(settings.media_directory.iterdir())

    response = await post_photo(staff_client, build_content())

    assert get_error_code(response) == expected
    assert set(settings.media_directory.iterdir()) == earlier_paths


async def test_eleventh_photo_is_refused(staff_client):
    for _ in range(10):
        await upload_photo(staff_client)

    assert get_error_code(await post_photo(staff_client, build_image())) == "photo_limit_reached"


async def test_cover_photo_moves_to_front(staff_client):
    first_id, second_id = await upload_photo(staff_client), await upload_photo(staff_client)

    facility = await staff_client.post_json(f"/staff/facility/photos/{second_id}/cover")

    assert facility["photos"] == [second_id, first_id]


async def test_removing_photo_deletes_its_file(staff_client):
    photo_id = await upload_photo(staff_client)

    await staff_client.delete(f"/staff/facility/photos/{photo_id}")

    assert not await has_photo_file(staff_client, photo_id)


async def test_repeated_upload_adds_one_photo(staff_client):
    staff_client.headers["Idempotency-Key"] = "first"
    await post_photo(staff_client, build_image())

    response = await post_photo(staff_client, build_image())

    assert len(response.json()["photos"]) == 1
