from collections.abc import Collection, Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.errors import DomainError, ErrorCode
from sorosoro.menu.models import MenuItem


async def list_menu_items(session: AsyncSession, facility_id: UUID) -> Sequence[MenuItem]:
    statement = select(MenuItem).where(MenuItem.facility_id == facility_id)
    return (await session.exec(statement.order_by(col(MenuItem.created_at), col(MenuItem.id)))).all()


async def get_available_menu_items(
    session: AsyncSession, facility_id: UUID, menu_item_ids: Collection[UUID]
) -> dict[UUID, MenuItem]:
    """Raise item_unavailable unless every id names an available item of facility_id."""
    statement = select(MenuItem).where(
        MenuItem.facility_id == facility_id, col(MenuItem.id).in_(menu_item_ids), MenuItem.available
    )
    menu_items = {menu_item.id: menu_item for menu_item in await session.exec(statement)}
    for menu_item_id in menu_item_ids:
        if menu_item_id not in menu_items:
            raise DomainError(
                ErrorCode.ITEM_UNAVAILABLE, f"menu_item_id={menu_item_id} is unavailable at facility_id={facility_id}"
            )
    return menu_items
