from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from sorosoro.core.dependencies import Settings
from sorosoro.core.errors import NotFoundError
from sorosoro.photos.encoding import PhotoSize
from sorosoro.photos.storage import get_photo_path

router = APIRouter(tags=["photos"])

# The content of a photo id never changes.
CACHE_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}


@router.get("/photos/{photo_id}/{size}", response_class=FileResponse)
def get_photo(photo_id: UUID, size: PhotoSize, settings: Settings) -> FileResponse:
    path = get_photo_path(settings.media_directory, photo_id, size)
    if not path.is_file():
        raise NotFoundError("photo_id", photo_id)
    return FileResponse(path, media_type="image/webp", headers=CACHE_HEADERS)
