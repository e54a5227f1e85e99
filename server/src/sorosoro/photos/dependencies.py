from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from anyio import CapacityLimiter
from fastapi import BackgroundTasks, Depends

from sorosoro.core.dependencies import Settings
from sorosoro.photos.encoding import EncodedPhoto
from sorosoro.photos.storage import delete_photo, save_photo

# A decoded image can take 256 MB, so a worker handles one upload at a time.
upload_limiter = CapacityLimiter(1)


async def limit_upload_concurrency() -> AsyncIterator[None]:
    """A request waits here before it takes a database connection."""
    async with upload_limiter:
        yield


LIMIT_UPLOAD_CONCURRENCY = Depends(limit_upload_concurrency, scope="function")


class PhotoStore:
    """Adds and removes photo files for one request."""

    def __init__(self, settings: Settings, tasks: BackgroundTasks) -> None:
        self.media_directory = settings.media_directory
        self.tasks = tasks

    async def add_photo(self, photo_id: UUID, photo: EncodedPhoto) -> str:
        await save_photo(self.media_directory, photo_id, photo)
        return str(photo_id)

    def remove_photo(self, photo_id: str | None) -> None:
        """Background tasks run only after a successful response, so a failed commit keeps the files."""
        if photo_id:
            self.tasks.add_task(delete_photo, self.media_directory, photo_id)


RequestPhotoStore = Annotated[PhotoStore, Depends()]
