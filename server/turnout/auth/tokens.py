"""Session tokens and signatures. A token only names a session row; the row holds the expiry."""

import functools
import hmac
import uuid

import jwt
from pydantic import SecretStr

from turnout.errors import UnauthorizedError

ALGORITHM = "HS256"


@functools.cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def encode_session_token(session_id: uuid.UUID, secret_key: SecretStr) -> str:
    return jwt.encode({"sid": str(session_id)}, load_signing_key(secret_key), ALGORITHM)


# Caching cannot keep a session alive: its row is still read on every request.
@functools.lru_cache(maxsize=10_000)
def decode_session_token(token: str, secret_key: SecretStr) -> uuid.UUID:
    try:
        claims = jwt.decode(token, load_signing_key(secret_key), [ALGORITHM], {"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"invalid session token: {type(error).__name__}") from error
    return uuid.UUID(claims["sid"])


def sign_text(text: str, secret_key: SecretStr) -> str:
    return hmac.new(secret_key.get_secret_value().encode(), text.encode(), "sha256").hexdigest()
