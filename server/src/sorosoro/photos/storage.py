"""Photo files in the media directory. A photo id names one file for each size."""

from enum import StrEnum, auto
from pathlib import Path
from uuid import UUID

from PIL import Image


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


MAX_EDGE_PIXELS = {PhotoSize.FULL: 1600, PhotoSize.THUMBNAIL: 480}


def get_photo_path(media_directory: Path, photo_id: UUID, size: PhotoSize) -> Path:
    return media_directory / f"{photo_id}-{size}.webp"


def save_photo(media_directory: Path, photo_id: UUID, image: Image.Image) -> None:
    media_directory.mkdir(parents=True, exist_ok=True)
    for size, max_edge_pixels in MAX_EDGE_PIXELS.items():
        resized_image = image.copy()
        resized_image.thumbnail((max_edge_pixels, max_edge_pixels))
        resized_image.save(get_photo_path(media_directory, photo_id, size), quality=85, method=2)
