from uuid import UUID

from fastapi import APIRouter, UploadFile

from sorosoro.accounts.dependencies import CurrentStaff, LockedStaff
from sorosoro.core.dependencies import Now, Session
from sorosoro.core.idempotency import IdempotencyHeader
from sorosoro.menu import staff_service
from sorosoro.menu.schemas import MenuItemCreate, MenuItemRead, MenuItemUpdate
from sorosoro.photos.dependencies import LIMIT_UPLOAD_CONCURRENCY, RequestPhotoStore
from sorosoro.photos.encoding import encode_photo_in_thread

router = APIRouter(prefix="/staff/menu-items", tags=["staff menu"])


@router.post("")
async def create_menu_item(
    request: MenuItemCreate,
    staff: LockedStaff,
    session: Session,
    now: Now,
    idempotency_header: IdempotencyHeader = None,
) -> MenuItemRead:
    return MenuItemRead.from_row(await staff_service.create_menu_item(session, staff, request, idempotency_header, now))


@router.patch("/{menu_item_id}")
async def update_menu_item(
    menu_item_id: UUID, request: MenuItemUpdate, staff: CurrentStaff, session: Session
) -> MenuItemRead:
    return MenuItemRead.from_row(
        await staff_service.update_menu_item(session, staff.facility_id, menu_item_id, request)
    )


@router.delete("/{menu_item_id}", status_code=204)
async def delete_menu_item(menu_item_id: UUID, staff: CurrentStaff, session: Session, store: RequestPhotoStore) -> None:
    await staff_service.delete_menu_item(session, staff.facility_id, menu_item_id, store)


@router.put("/{menu_item_id}/photo", dependencies=[LIMIT_UPLOAD_CONCURRENCY])
async def set_menu_item_photo(
    menu_item_id: UUID, file: UploadFile, staff: CurrentStaff, session: Session, store: RequestPhotoStore
) -> MenuItemRead:
    photo = await encode_photo_in_thread(file.file)
    return MenuItemRead.from_row(
        await staff_service.replace_photo(session, staff.facility_id, menu_item_id, photo, store)
    )


@router.delete("/{menu_item_id}/photo")
async def remove_menu_item_photo(
    menu_item_id: UUID, staff: CurrentStaff, session: Session, store: RequestPhotoStore
) -> MenuItemRead:
    return MenuItemRead.from_row(
        await staff_service.replace_photo(session, staff.facility_id, menu_item_id, None, store)
    )
