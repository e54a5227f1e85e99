"""Refuses an oversized request body before it is parsed, whether or not the request declares its length.

FastAPI's max_body_size answers in plain text, which is not the API's error shape.
"""

import re
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BYTES = 64 * 1024
MAX_PHOTO_BYTES = 20 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 1024
UPLOAD_PATH_PATTERN = re.compile(r"/staff/(facility/photos|menu-items/[^/]+/photo)")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        is_upload = UPLOAD_PATH_PATTERN.fullmatch(scope["path"])
        max_byte_count = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES if is_upload else MAX_JSON_BYTES
        received_byte_count = 0

        def validate_size(byte_count: int) -> None:
            if byte_count > max_byte_count:
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The body exceeds {max_byte_count} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            validate_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            validate_size(received_byte_count)
            return message

        return await self.app(scope, receive_within_limit, send)
