"""Session tokens: JWTs signed with JWT_SECRET."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from sorosoro.core.errors import DomainError, ErrorCode

TOKEN_LIFETIME = timedelta(days=30)
ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    token_version: int
    expires_at: datetime


@cache
def load_signing_key(jwt_secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(jwt_secret.get_secret_value(), ALGORITHM)


def create_access_token(user_id: UUID, token_version: int, jwt_secret: SecretStr, now: datetime) -> str:
    payload = {"sub": str(user_id), "ver": token_version, "exp": now + TOKEN_LIFETIME}
    return jwt.encode(payload, load_signing_key(jwt_secret), ALGORITHM)


def decode_access_token(access_token: str, jwt_secret: SecretStr, now: datetime) -> TokenClaims:
    try:
        # PyJWT compares exp with the system time, so it is compared with now below instead.
        payload = jwt.decode(
            access_token,
            load_signing_key(jwt_secret),
            [ALGORITHM],
            options={"require": ["sub", "ver", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise DomainError(ErrorCode.UNAUTHORIZED, "The Bearer token is invalid") from error
    expires_at = datetime.fromtimestamp(payload["exp"], UTC)
    if expires_at <= now:
        raise DomainError(ErrorCode.UNAUTHORIZED, "The Bearer token has expired")
    return TokenClaims(UUID(payload["sub"]), payload["ver"], expires_at)
