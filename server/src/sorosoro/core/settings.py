"""Settings read from the environment. Each command loads only the class that it needs."""

from pathlib import Path
from typing import Literal

from pydantic import Field, NameEmail, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_JWT_SECRET_BYTES = 32


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        if not database_url.startswith(("postgresql://", "postgres://")):
            raise ValueError("must start with postgresql://")
        return database_url


class ServerSettings(DatabaseSettings):
    jwt_secret: SecretStr
    media_directory: Path

    @field_validator("jwt_secret")
    @classmethod
    def validate_jwt_secret(cls, jwt_secret: SecretStr) -> SecretStr:
        if len(jwt_secret.get_secret_value().encode()) < MIN_JWT_SECRET_BYTES:
            raise ValueError(f"must be at least {MIN_JWT_SECRET_BYTES} bytes")
        return jwt_secret


class ProductionSettings(ServerSettings):
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: NameEmail
