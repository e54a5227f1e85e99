import asyncio
import json
import socket
from contextlib import AsyncExitStack, asynccontextmanager, suppress

import uvicorn
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

RECEIVE_TIMEOUT_SECONDS = 30
NO_MESSAGE_TIMEOUT_SECONDS = 0.3


async def wait_until(predicate):
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        while True:
            if await predicate():
                return
            await asyncio.sleep(0.02)


class DeviceSocket:
    def __init__(self, connection):
        self.connection = connection

    async def send_message(self, message_type, **fields):
        await self.connection.send(json.dumps({"type": message_type, **fields}))

    async def register_device(self):
        await self.send_message("register_device", channel_id="phone-1", platform="ios")

    async def receive_message(self, message_type, timeout_seconds=RECEIVE_TIMEOUT_SECONDS):
        """Skip messages of other types."""
        async with asyncio.timeout(timeout_seconds):
            while True:
                message = json.loads(await self.connection.recv())
                if message["type"] == message_type:
                    return message

    async def has_message(self, message_type):
        try:
            return bool(await self.receive_message(message_type, NO_MESSAGE_TIMEOUT_SECONDS))
        except TimeoutError:
            return False

    async def get_close_code(self):
        await asyncio.wait_for(self.connection.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
        return self.connection.close_code


class SocketWorker:
    def __init__(self, port, exit_stack):
        self.url = f"ws://127.0.0.1:{port}/events"
        self.http_url = f"http://127.0.0.1:{port}"
        self.exit_stack = exit_stack

    async def open_socket(self):
        return DeviceSocket(await self.exit_stack.enter_async_context(connect(self.url, proxy=None)))

    async def connect_device(self, client):
        device = await self.open_socket()
        await device.send_message("authenticate", access_token=client.access_token)
        await device.receive_message("ready")
        return device

    async def connect_device_with_retries(self, client):
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while True:
                with suppress(ConnectionClosed):
                    return await self.connect_device(client)


@asynccontextmanager
async def run_socket_worker(app):
    """Serve app with its event listener, but without the periodic jobs."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        listener_task = asyncio.create_task(app.state.event_hub.listen_forever())
        server_task = asyncio.create_task(server.serve([listening_socket]))
        async with AsyncExitStack() as exit_stack:
            yield SocketWorker(listening_socket.getsockname()[1], exit_stack)
        server.should_exit = True
        listener_task.cancel()
        await server_task
        await app.state.context.session_factory.kw["bind"].dispose()
        await app.state.context.read_session_factory.kw["bind"].dispose()
