"""Re-encodes an image: upright, without metadata, and in each size."""

import struct
from enum import StrEnum, auto
from io import BytesIO
from typing import BinaryIO

from anyio import to_thread
from PIL import Image, ImageOps

from sorosoro.core.errors import DomainError, ErrorCode


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


EncodedPhoto = dict[PhotoSize, bytes]

# In descending order, because each size is scaled from the one before it.
MAX_EDGE_PIXELS = {PhotoSize.FULL: 1600, PhotoSize.THUMBNAIL: 480}
MAX_PIXEL_COUNT = 64 * 1024 * 1024
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]


def decode_image(file: BinaryIO) -> Image.Image:
    try:
        image = Image.open(file, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        # A JPEG decodes several times faster at a reduced scale.
        image.draft("RGB", (MAX_EDGE_PIXELS[PhotoSize.FULL],) * 2)
        return ImageOps.exif_transpose(image).convert("RGBA" if image.has_transparency_data else "RGB")
    except Image.DecompressionBombError as error:
        raise DomainError(ErrorCode.PAYLOAD_TOO_LARGE, f"file has more than {MAX_PIXEL_COUNT} pixels") from error
    except (OSError, SyntaxError, TypeError, ValueError, struct.error) as error:
        reason = "is not an intact JPEG, PNG or WebP image"
        raise DomainError(ErrorCode.INVALID_IMAGE, f"file {reason}", {"file": reason}) from error


def encode_photo(file: BinaryIO) -> EncodedPhoto:
    image = decode_image(file)
    image.info.clear()
    encoded_photo = {}
    for size, max_edge_pixels in MAX_EDGE_PIXELS.items():
        image.thumbnail((max_edge_pixels, max_edge_pixels))
        output = BytesIO()
        image.save(output, "WEBP", quality=85, method=2)
        encoded_photo[size] = output.getvalue()
    return encoded_photo


async def encode_photo_in_thread(file: BinaryIO) -> EncodedPhoto:
    return await to_thread.run_sync(encode_photo, file)
