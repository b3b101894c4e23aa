import uuid

from sqlalchemy.ext.asyncio import AsyncSession

from turnout.auth.users import lock_user
from turnout.games.service import check_games_exist
from turnout.models.user import User
from turnout.schemas.accounts import ReminderPreferencesUpdate, UserUpdate


async def update_profile(session: AsyncSession, user_id: uuid.UUID, changes: UserUpdate) -> User:
    user = await lock_user(session, user_id)
    if changes.favourite_games is not None:
        await check_games_exist(session, changes.favourite_games)
        user.favourite_games = list(dict.fromkeys(changes.favourite_games))
    if changes.display_name is not None:
        user.display_name = changes.display_name
    return user


async def update_reminder_preferences(
    session: AsyncSession, user_id: uuid.UUID, changes: ReminderPreferencesUpdate
) -> User:
    user = await lock_user(session, user_id)
    for field_name in changes.model_fields_set:
        setattr(user, field_name, getattr(changes, field_name))
    return user
