from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from sqlmodel.ext.asyncio.session import AsyncSession

from sorosoro.core.dependencies import Session


async def get_dry_run_session(session: Session, dry_run: bool = False) -> AsyncIterator[AsyncSession]:
    """With ?dry_run=true the route runs and answers as usual, and its changes are then rolled back."""
    yield session
    if dry_run:
        await session.rollback()


DryRunSession = Annotated[AsyncSession, Depends(get_dry_run_session, scope="function")]
