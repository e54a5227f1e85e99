from typing import Annotated
from uuid import uuid4

from fastapi import BackgroundTasks, Depends

from sorosoro.core.dependencies import Settings
from sorosoro.photos.encoding import EncodedPhoto
from sorosoro.photos.storage import delete_photo, save_photo


class PhotoStore:
    """Adds and removes photo files for one request."""

    def __init__(self, settings: Settings, tasks: BackgroundTasks) -> None:
        self.media_directory = settings.media_directory
        self.tasks = tasks

    async def add_photo(self, photo: EncodedPhoto) -> str:
        photo_id = str(uuid4())
        await save_photo(self.media_directory, photo_id, photo)
        return photo_id

    def remove_photo(self, photo_id: str | None) -> None:
        """Background tasks run only after a successful response, so a failed commit keeps the files."""
        if photo_id:
            self.tasks.add_task(delete_photo, self.media_directory, photo_id)


RequestPhotoStore = Annotated[PhotoStore, Depends()]
