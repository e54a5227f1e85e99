from typing import Annotated

from fastapi import APIRouter, Query

from sorosoro.accounts.dependencies import CurrentMember
from sorosoro.core.dependencies import Now, Session
from sorosoro.history import service
from sorosoro.history.schemas import HistoryPage, HistoryParameters

router = APIRouter(tags=["history"])


@router.get("/history")
async def list_history(
    parameters: Annotated[HistoryParameters, Query()], member: CurrentMember, session: Session, now: Now
) -> HistoryPage:
    return await service.list_history(session, member.user_id, parameters, now)
