"""Menu edits. Orders and reservations keep their own copy of an item, so no edit changes them."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.accounts.identity import StaffIdentity
from sorosoro.core.errors import DomainError, ErrorCode, NotFoundError
from sorosoro.core.idempotency import derive_idempotency_key
from sorosoro.core.locking import lock_rows
from sorosoro.menu.models import MenuItem
from sorosoro.menu.schemas import MenuItemCreate, MenuItemUpdate
from sorosoro.photos.dependencies import PhotoStore
from sorosoro.photos.encoding import EncodedPhoto

MAX_MENU_ITEM_COUNT = 500


async def create_menu_item(
    session: AsyncSession, staff: StaffIdentity, request: MenuItemCreate, idempotency_header: str | None, now: datetime
) -> MenuItem:
    """The profile of staff must be locked."""
    menu_item_id = derive_idempotency_key(staff.user_id, idempotency_header) or uuid4()
    if repeated_item := await session.get(MenuItem, menu_item_id):
        return repeated_item
    item_count = (await session.exec(select(func.count()).where(MenuItem.facility_id == staff.facility_id))).one()
    if item_count >= MAX_MENU_ITEM_COUNT:
        raise DomainError(ErrorCode.MENU_LIMIT_REACHED, f"The facility has {MAX_MENU_ITEM_COUNT} menu items")
    menu_item = MenuItem(**request.model_dump(), id=menu_item_id, facility_id=staff.facility_id, created_at=now)
    session.add(menu_item)
    return menu_item


async def lock_menu_item(session: AsyncSession, facility_id: UUID, menu_item_id: UUID) -> MenuItem:
    statement = select(MenuItem).where(MenuItem.id == menu_item_id, MenuItem.facility_id == facility_id)
    menu_item = (await session.exec(lock_rows(statement, MenuItem))).first()
    if menu_item is None:
        raise NotFoundError("menu_item_id", menu_item_id)
    return menu_item


async def update_menu_item(
    session: AsyncSession, facility_id: UUID, menu_item_id: UUID, changes: MenuItemUpdate
) -> MenuItem:
    return (await lock_menu_item(session, facility_id, menu_item_id)).sqlmodel_update(dict(changes))


async def replace_photo(
    session: AsyncSession, facility_id: UUID, menu_item_id: UUID, photo: EncodedPhoto | None, store: PhotoStore
) -> MenuItem:
    menu_item = await lock_menu_item(session, facility_id, menu_item_id)
    store.remove_photo(menu_item.photo)
    menu_item.photo = await store.add_photo(uuid4(), photo) if photo else None
    return menu_item


async def delete_menu_item(session: AsyncSession, facility_id: UUID, menu_item_id: UUID, store: PhotoStore) -> None:
    if await session.get(MenuItem, menu_item_id) is None:
        return
    menu_item = await lock_menu_item(session, facility_id, menu_item_id)
    store.remove_photo(menu_item.photo)
    await session.delete(menu_item)
