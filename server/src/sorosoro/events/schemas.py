"""The WebSocket's messages."""

from enum import IntEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, StringConstraints

from sorosoro.core.schemas import ResponseModel
from sorosoro.core.visit_kind import VisitKind

ChannelId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,100}$")]


class CloseCode(IntEnum):
    INVALID_MESSAGE = 1008
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401


class AuthenticateMessage(BaseModel):
    """The client's first message. Sending the token here keeps it out of URLs and access logs."""

    type: Literal["authenticate"]
    access_token: str


class RegisterDeviceMessage(BaseModel):
    """Stores the device token and starts notifications on this socket, unacknowledged ones first."""

    type: Literal["register_device"]
    channel_id: ChannelId
    platform: Annotated[str, StringConstraints(pattern=r"^[a-z]{1,20}$")]


class AcknowledgeMessage(BaseModel):
    type: Literal["acknowledge"]
    notification_id: UUID


class SignalMessage(ResponseModel):
    """ready follows authentication, and heartbeat follows 20 seconds of silence."""

    type: Literal[
        "ready",
        "heartbeat",
    ]


class ChangeMessage(ResponseModel):
    """A visit of this kind changed, or its position in a queue did. The client refetches."""

    type: Literal["change"] = "change"
    visit_kind: VisitKind


class NotificationMessage(ResponseModel):
    type: Literal["notification"] = "notification"
    id: UUID
    kind: str
    visit_kind: VisitKind
    visit_id: UUID
    title: str
    body: str


ClientMessage = AuthenticateMessage | RegisterDeviceMessage | AcknowledgeMessage
ServerMessage = SignalMessage | ChangeMessage | NotificationMessage


class SocketProtocol(BaseModel):
    client_message: ClientMessage
    server_message: ServerMessage
