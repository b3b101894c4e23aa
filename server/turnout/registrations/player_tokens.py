"""The tokens behind a player's personal code and calendar address."""

import uuid

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.models.player_token import PlayerToken, PlayerTokenPurpose
from turnout.models.registration import generate_token


async def get_or_create_token(
    session: AsyncSession, user_id: uuid.UUID, purpose: PlayerTokenPurpose
) -> str:
    await session.execute(
        insert(PlayerToken)
        .values(user_id=user_id, purpose=purpose, token=generate_token())
        .on_conflict_do_nothing()
    )
    tokens = await session.scalars(
        select(PlayerToken.token).filter_by(user_id=user_id, purpose=purpose)
    )
    return tokens.one()


async def reset_token(
    session: AsyncSession, user_id: uuid.UUID, purpose: PlayerTokenPurpose
) -> str:
    await session.execute(delete(PlayerToken).filter_by(user_id=user_id, purpose=purpose))
    return await get_or_create_token(session, user_id, purpose)


async def find_token_user_id(
    session: AsyncSession, purpose: PlayerTokenPurpose, token: str
) -> uuid.UUID | None:
    user_ids = await session.scalars(
        select(PlayerToken.user_id).filter_by(purpose=purpose, token=token)
    )
    return user_ids.first()
