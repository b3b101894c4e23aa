"""Fixed-window rate limits, counted in PostgreSQL so that all API processes share them."""

import hashlib
import ipaddress
import math
import uuid
from dataclasses import dataclass
from datetime import datetime, timedelta

from babel.dates import format_timedelta
from fastapi import params
from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.clock import Now
from turnout.database import DatabaseSession
from turnout.dependencies import ClientAddress
from turnout.errors import RateLimitedError
from turnout.models.auth import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    action: str
    max_attempt_count: int
    window: timedelta
    user_message: str = "Too many attempts."


def hash_subject(subject: str | uuid.UUID) -> str:
    """Hash `subject`, so that the table holds no readable email or client address."""
    return hashlib.sha256(str(subject).encode()).hexdigest()


async def consume_rate_limit(
    session: AsyncSession, limit: RateLimit, subject: str | uuid.UUID, now: datetime
) -> None:
    """Count one use in the caller's transaction, and raise RateLimitedError past the limit.

    A request that fails rolls its count back. Use `record_attempt` where failures must count.
    """
    is_expired = RateLimitCounter.expires_at <= now
    window_end = now + limit.window
    result = await session.execute(
        insert(RateLimitCounter)
        .values(
            action=limit.action,
            subject_hash=hash_subject(subject),
            attempt_count=1,
            expires_at=window_end,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.action, RateLimitCounter.subject_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    if attempt_count > limit.max_attempt_count:
        delay = expires_at - now
        delay_text = format_timedelta(delay, granularity="minute", locale="en")
        raise RateLimitedError(
            f"action={limit.action} exceeds max_attempt_count={limit.max_attempt_count}",
            retry_after_seconds=math.ceil(delay.total_seconds()),
            user_message=f"{limit.user_message} Try again in {delay_text}.",
        )


async def record_attempt(
    session: AsyncSession, limit: RateLimit, subject: str | uuid.UUID, now: datetime
) -> None:
    """Count one attempt and commit it. Call this before the request's first write or lock."""
    await consume_rate_limit(session, limit, subject, now)
    await session.commit()


async def reset_rate_limit(
    session: AsyncSession, limit: RateLimit, subject: str | uuid.UUID
) -> None:
    await session.execute(
        delete(RateLimitCounter).where(
            RateLimitCounter.action == limit.action,
            RateLimitCounter.subject_hash == hash_subject(subject),
        )
    )


def get_address_subject(address: str) -> str:
    """Return the /64 network of an IPv6 address, since one client controls all of it."""
    try:
        parsed_address = ipaddress.IPv6Address(address)
    except ValueError:
        return address
    return str(parsed_address.ipv4_mapped or ipaddress.IPv6Network((address, 64), strict=False))


def limit_by_address(limit: RateLimit) -> params.Depends:
    """Return a route dependency that counts each request against the client's address."""

    async def record_address_attempt(
        session: DatabaseSession, address: ClientAddress, now: Now
    ) -> None:
        await record_attempt(session, limit, get_address_subject(address), now)

    return params.Depends(record_address_attempt)
