"""Session tokens. The expiry is stored in `auth_sessions`, where use extends it."""

from dataclasses import dataclass
from uuid import UUID

import jwt

from pinard.errors import UnauthorizedError
from pinard.settings import Settings

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    auth_subject: str
    session_id: UUID


def load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.token_secret.get_secret_value(), ALGORITHM)


def encode_token(claims: TokenClaims, settings: Settings) -> str:
    payload = {"sub": claims.auth_subject, "sid": str(claims.session_id)}
    return jwt.encode(payload, load_key(settings), ALGORITHM)


def decode_token(token: str, settings: Settings) -> TokenClaims:
    try:
        payload = jwt.decode(
            token, load_key(settings), [ALGORITHM], options={"require": ["sub", "sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return TokenClaims(payload["sub"], UUID(payload["sid"]))
