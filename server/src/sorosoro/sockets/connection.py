import asyncio
from contextlib import ExitStack

from fastapi import WebSocket
from pydantic import TypeAdapter

from sorosoro.accounts.identity import StaffIdentity, authenticate_claims
from sorosoro.accounts.tokens import TokenClaims, decode_access_token
from sorosoro.core.dependencies import get_app_context
from sorosoro.events.hub import EventHub, SendQueue
from sorosoro.events.schemas import (
    AcknowledgeMessage,
    AuthenticateMessage,
    ClientMessage,
    CloseCode,
    NotificationMessage,
    RegisterDeviceMessage,
    ServerMessage,
    SignalMessage,
)
from sorosoro.notifications import push

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 20
CLIENT_MESSAGE_ADAPTER = TypeAdapter[ClientMessage](ClientMessage)


class SocketConnection:
    def __init__(self, websocket: WebSocket, hub: EventHub) -> None:
        self.websocket = websocket
        self.hub = hub
        self.context = get_app_context(websocket)
        self.send_queue = SendQueue()
        self.is_device_registered = False

    async def serve_client(self) -> CloseCode:
        """Return the code with which to close the socket."""
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = AuthenticateMessage.model_validate_json(await self.websocket.receive_text())
            await self.hub.is_listening.wait()
        claims = decode_access_token(message.access_token, self.context.settings.jwt_secret, self.context.clock())

        with ExitStack() as subscriptions:
            # Subscribing before the token is checked means that a revocation cannot fall between the two.
            subscriptions.enter_context(self.hub.subscribe_queue(self.send_queue, claims.user_id))
            async with self.context.read_session_factory() as session:
                identity = await authenticate_claims(session, claims)
            if isinstance(identity, StaffIdentity):
                subscriptions.enter_context(self.hub.subscribe_queue(self.send_queue, identity.facility_id))
            self.send_queue.put_nowait(SignalMessage(type="ready"))
            return await self.exchange_messages(claims)

    async def exchange_messages(self, claims: TokenClaims) -> CloseCode:
        async with asyncio.TaskGroup() as task_group:
            receive_task = task_group.create_task(self.receive_messages(claims))
            close_code = await self.send_messages(claims)
            receive_task.cancel()
        return close_code

    async def get_next_message(self) -> ServerMessage | CloseCode:
        try:
            async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                return await self.send_queue.get()
        except TimeoutError:
            return SignalMessage(type="heartbeat")

    async def send_messages(self, claims: TokenClaims) -> CloseCode:
        while True:
            message = await self.get_next_message()
            if isinstance(message, CloseCode):
                return message
            if claims.expires_at <= self.context.clock():
                return CloseCode.UNAUTHORIZED
            if self.is_device_registered or not isinstance(message, NotificationMessage):
                await self.websocket.send_text(message.model_dump_json())

    async def receive_messages(self, claims: TokenClaims) -> None:
        while True:
            message = CLIENT_MESSAGE_ADAPTER.validate_json(await self.websocket.receive_text())
            async with self.context.session_factory.begin() as session:
                if isinstance(message, AcknowledgeMessage):
                    await push.acknowledge_push(session, claims.user_id, message.notification_id)
                if isinstance(message, RegisterDeviceMessage) and not self.is_device_registered:
                    self.is_device_registered = True
                    await push.register_device(session, claims.user_id, message)
                    for notification in await push.list_unsent_pushes(session, claims.user_id, self.context.clock()):
                        self.send_queue.put_nowait(notification)
