from fastapi import APIRouter

from sorosoro.accounts.dependencies import LockedMember
from sorosoro.core.dependencies import Now, Session
from sorosoro.ratings import service
from sorosoro.ratings.schemas import RatingCreate, RatingRead

router = APIRouter(tags=["ratings"])


@router.post("/ratings")
async def create_rating(request: RatingCreate, member: LockedMember, session: Session, now: Now) -> RatingRead:
    return RatingRead.from_row(await service.create_rating(session, member.user_id, request, now))
