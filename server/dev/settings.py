import os
from pathlib import Path

from pydantic import SecretStr

from sorosoro.core.settings import ServerSettings

SERVER_DIRECTORY = Path(__file__).parents[1]
DEFAULT_DATABASE_URL = "postgresql:///sorosoro_dev"
DEVELOPMENT_JWT_SECRET = "development-only-secret-that-protects-demo-data"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def build_development_settings() -> ServerSettings:
    return ServerSettings(
        database_url=get_database_url(),
        jwt_secret=SecretStr(DEVELOPMENT_JWT_SECRET),
        media_directory=Path(os.environ.get("MEDIA_DIRECTORY") or SERVER_DIRECTORY / ".media"),
    )
