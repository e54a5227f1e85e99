from fastapi import APIRouter

from sorosoro.account_deletion import service
from sorosoro.accounts.dependencies import LockedProfile
from sorosoro.core.dependencies import Now, Session

router = APIRouter(tags=["accounts"])


@router.delete("/me", status_code=204)
async def delete_account(profile: LockedProfile, session: Session, now: Now) -> None:
    await service.delete_account(session, profile, now)
