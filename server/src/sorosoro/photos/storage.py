"""Photo files in the media directory. A photo id names one file for each size."""

from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os

from sorosoro.photos.encoding import EncodedPhoto, PhotoSize


def get_photo_path(media_directory: Path, photo_id: UUID | str, size: PhotoSize) -> Path:
    return media_directory / f"{photo_id}-{size}.webp"


async def save_photo(media_directory: Path, photo_id: UUID | str, photo: EncodedPhoto) -> None:
    await aiofiles.os.makedirs(media_directory, exist_ok=True)
    for size, content in photo.items():
        async with aiofiles.open(get_photo_path(media_directory, photo_id, size), "wb") as file:
            await file.write(content)


def delete_photo(media_directory: Path, photo_id: UUID | str) -> None:
    for size in PhotoSize:
        get_photo_path(media_directory, photo_id, size).unlink(missing_ok=True)
