from fastapi import APIRouter

from sorosoro.accounts.dependencies import CurrentMember
from sorosoro.core.dependencies import Session
from sorosoro.core.pagination import PageQuery
from sorosoro.core.schemas import Page
from sorosoro.points import service
from sorosoro.points.schemas import PointEntryRead

router = APIRouter(tags=["points"])


@router.get("/points")
async def list_point_entries(page: PageQuery, member: CurrentMember, session: Session) -> Page[PointEntryRead]:
    return await service.list_point_entries(session, member.user_id, page)
