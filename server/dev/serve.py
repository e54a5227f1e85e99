"""The development entry: the real application with its own secret, a console mailer and CORS for the preview."""

import typer
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.settings import build_development_settings
from sorosoro.cli.server import run_uvicorn
from sorosoro.core.clock import get_system_time
from sorosoro.core.mail import EmailMessage
from sorosoro.main import create_app

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


class ConsoleMailer:
    async def send_message(self, message: EmailMessage) -> None:
        print(f"--- Email to {message.recipient}: {message.subject}\n{message.body}")


def create_development_app() -> FastAPI:
    app = create_app(build_development_settings(), get_system_time, ConsoleMailer())
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date"],
    )
    return app


def main(host: str = "127.0.0.1", port: int = 8000) -> None:
    run_uvicorn("dev.serve:create_development_app", host, port)


if __name__ == "__main__":
    typer.run(main)
