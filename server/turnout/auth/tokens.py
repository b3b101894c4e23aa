"""Session tokens. A token only names a session row; the row holds the expiry."""

import uuid

import jwt
from pydantic import SecretStr

from turnout.errors import UnauthorizedError

ALGORITHM = "HS256"


def encode_session_token(session_id: uuid.UUID, secret_key: SecretStr) -> str:
    return jwt.encode({"sid": str(session_id)}, secret_key.get_secret_value(), ALGORITHM)


def decode_session_token(token: str, secret_key: SecretStr) -> uuid.UUID:
    try:
        claims = jwt.decode(token, secret_key.get_secret_value(), [ALGORITHM], {"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"invalid session token: {type(error).__name__}") from error
    return uuid.UUID(claims["sid"])
