from io import BytesIO

from PIL import Image

from tests.support.client import read_json


def build_image(size=(40, 20), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


async def post_photo(staff_client, content):
    return await staff_client.post("/staff/facility/photos", files={"file": ("photo.jpg", content, "image/jpeg")})


async def upload_photo(staff_client, content=None):
    return read_json(await post_photo(staff_client, content or build_image()))["photos"][-1]


async def has_photo_file(client, photo_id):
    return (await client.get(f"/photos/{photo_id}/full")).is_success
