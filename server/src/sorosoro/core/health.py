from datetime import datetime

from fastapi import APIRouter
from sqlmodel import select

from sorosoro.core.dependencies import Now, Session
from sorosoro.core.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthRead(ResponseModel):
    server_time: datetime


@router.get("/health")
async def get_health(session: Session, now: Now) -> HealthRead:
    """Answer 200 when the database does."""
    await session.exec(select(1))
    return HealthRead(server_time=now)
