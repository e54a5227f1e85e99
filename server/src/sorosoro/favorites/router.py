from uuid import UUID

from fastapi import APIRouter

from sorosoro.accounts.dependencies import CurrentMember, LockedMember
from sorosoro.core.dependencies import Now, Session
from sorosoro.core.fields import Timestamp
from sorosoro.core.schemas import ItemList
from sorosoro.favorites import service
from sorosoro.favorites.schemas import FavoriteRead

router = APIRouter(prefix="/favorites", tags=["favorites"])


@router.get("")
async def list_favorites(member: CurrentMember, session: Session, now: Now) -> ItemList[FavoriteRead]:
    return ItemList(items=await service.list_favorites(session, member.user_id, now))


@router.put("/{facility_id}", status_code=204)
async def add_favorite(
    facility_id: UUID, member: LockedMember, session: Session, now: Now, created_at: Timestamp | None = None
) -> None:
    """created_at lets Undo return a removed favorite to its position in the list."""
    await service.add_favorite(session, member.user_id, facility_id, created_at or now)


@router.delete("/{facility_id}", status_code=204)
async def remove_favorite(facility_id: UUID, member: LockedMember, session: Session) -> None:
    await service.remove_favorite(session, member.user_id, facility_id)
