import uuid
from datetime import datetime

from sqlalchemy import delete, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.auth.sessions import revoke_sessions
from turnout.models.auth import UserSession, VerificationCode
from turnout.models.notification import Notification
from turnout.models.report import Report
from turnout.models.user import Avatar, User
from turnout.progression.service import erase_progression
from turnout.results.importing.service import erase_remembered_names
from turnout.rounds.service import drop_deleted_user
from turnout.stores.account_removal import remove_user

ERASED_USER_COLUMNS: dict[str, object] = {
    "email": None,
    "email_confirmed_at": None,
    "password_hash": None,
    "display_name": None,
    "avatar_id": None,
    "favourite_games": [],
    "remind_24h": False,
    "remind_2h": False,
    "push_token": None,
    "xp": 0,
    "level": 1,
}


async def delete_account(session: AsyncSession, user_id: uuid.UUID, now: datetime) -> None:
    """Erase the user's personal data. Their results stay, shown as "Deleted player".

    Queued mail is left to the clean-up job, because the worker may hold a lock on it. It can no
    longer be sent, since the address is gone.
    """
    await remove_user(session, user_id, now)
    await session.execute(
        update(User)
        .where(User.id == user_id)
        .values(
            deletion_requested_at=func.coalesce(User.deletion_requested_at, now),
            **ERASED_USER_COLUMNS,
        )
    )
    await drop_deleted_user(session, user_id)
    await revoke_sessions(session, UserSession.user_id == user_id)
    await erase_progression(session, user_id)
    await erase_remembered_names(session, user_id)
    for model in (Avatar, Notification, VerificationCode):
        await session.execute(delete(model).filter_by(user_id=user_id))
    await session.execute(
        delete(Report).where((Report.reporter_id == user_id) | (Report.target_id == user_id))
    )
