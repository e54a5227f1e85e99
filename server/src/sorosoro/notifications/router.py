from fastapi import APIRouter

from sorosoro.accounts.dependencies import CurrentProfile
from sorosoro.core.dependencies import Session
from sorosoro.events.schemas import ChannelId
from sorosoro.notifications import push

router = APIRouter(tags=["notifications"])


@router.delete("/me/devices/{channel_id}", status_code=204)
async def remove_device(channel_id: ChannelId, profile: CurrentProfile, session: Session) -> None:
    await push.remove_device(session, profile.id, channel_id)
