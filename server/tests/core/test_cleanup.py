from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tests.auth.requests import sign_up
from tests.factories.accounts import create_players
from tests.factories.notifications import notify_users
from tests.support import NOW
from turnout import cleanup
from turnout.models.auth import RateLimitCounter, UserSession, VerificationCode
from turnout.models.mail import OutboxMail
from turnout.models.notification import Notification


async def count_rows_after_cleanup(session, model, now):
    await cleanup.delete_expired_data(session, now)
    return await session.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize(
    ("model", "lifetime"),
    [
        (VerificationCode, timedelta(minutes=15)),
        (OutboxMail, timedelta(minutes=15)),
        (RateLimitCounter, timedelta(hours=1)),
        (UserSession, timedelta(days=90)),
    ],
)
async def test_sign_up_rows_are_deleted_once_expired(client, session, model, lifetime):
    await sign_up(client)
    expires_at = NOW + lifetime

    assert await count_rows_after_cleanup(session, model, expires_at - timedelta(seconds=1)) > 0
    assert await count_rows_after_cleanup(session, model, expires_at) == 0


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 5), (90, 0)])
async def test_notifications_are_deleted_in_batches_after_90_days(
    session, monkeypatch, age_days, expected_count
):
    monkeypatch.setattr(cleanup, "BATCH_SIZE", 2)
    await notify_users(session, await create_players(session, 5))

    row_count = await count_rows_after_cleanup(session, Notification, NOW + timedelta(age_days))

    assert row_count == expected_count
