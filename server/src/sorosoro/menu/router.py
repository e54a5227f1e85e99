from uuid import UUID

from fastapi import APIRouter

from sorosoro.core.dependencies import Session
from sorosoro.core.schemas import ItemList
from sorosoro.menu import service
from sorosoro.menu.schemas import MenuItemRead

router = APIRouter(tags=["menu"])


@router.get("/menu-items")
async def list_menu_items(facility_id: UUID, session: Session) -> ItemList[MenuItemRead]:
    menu_items = await service.list_menu_items(session, facility_id)
    return ItemList(items=[MenuItemRead.from_row(menu_item) for menu_item in menu_items])
