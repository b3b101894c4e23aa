import uuid

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.auth.users import lock_user
from turnout.errors import InvalidInputError
from turnout.models.game import Game
from turnout.models.user import User
from turnout.schemas.accounts import ReminderPreferencesUpdate, UserUpdate


class UnknownFavouriteGameError(InvalidInputError):
    code = "unknown_game"
    user_message = "One of those games isn't in our list."


async def check_games_exist(session: AsyncSession, game_ids: list[str]) -> None:
    known_ids = await session.scalars(select(Game.id).where(Game.id.in_(game_ids)))
    if unknown_ids := sorted(set(game_ids) - set(known_ids)):
        raise UnknownFavouriteGameError(f"unknown game_ids={unknown_ids}", game_ids=unknown_ids)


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
