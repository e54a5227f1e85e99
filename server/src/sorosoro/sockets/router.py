from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from sorosoro.core.errors import DomainError, InvalidInputError
from sorosoro.events.schemas import CloseCode, SocketProtocol
from sorosoro.sockets.connection import SocketConnection

router = APIRouter(tags=["events"])


@router.get("/events")
async def describe_events() -> SocketProtocol:
    """Open this path as a WebSocket. OpenAPI cannot describe one, so the response schema lists its messages."""
    raise InvalidInputError({"Upgrade": "this route needs a WebSocket connection"})


@router.websocket("/events")
async def serve_events(websocket: WebSocket) -> None:
    await websocket.accept()
    close_code = None
    try:
        close_code = await SocketConnection(websocket, websocket.app.state.event_hub).serve_client()
    except* WebSocketDisconnect:
        pass
    except* DomainError:
        close_code = CloseCode.UNAUTHORIZED
    # receive_text raises KeyError for a binary frame.
    except* (ValidationError, KeyError):
        close_code = CloseCode.INVALID_MESSAGE
    except* (SQLAlchemyError, TimeoutError):
        close_code = CloseCode.TRY_AGAIN_LATER
    if close_code:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
