import uuid
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dev.logins import BCRYPT_ROUNDS, PASSWORD
from dev.seed.catalogue import StoreTemplate
from dev.settings import DevSettings
from turnout.accounts.profile import update_profile
from turnout.auth.service import sign_up
from turnout.auth.users import get_user
from turnout.models.user import UserRole
from turnout.schemas.accounts import UserUpdate
from turnout.schemas.auth import SignUpRequest
from turnout.schemas.stores import StoreCreate
from turnout.stores.service import create_store


async def seed_account(
    session: AsyncSession, email: str, role: UserRole, now: datetime
) -> uuid.UUID:
    request = SignUpRequest(email=email, password=PASSWORD, role=role)
    response = await sign_up(session, request, DevSettings(bcrypt_rounds=BCRYPT_ROUNDS), now)
    user = await get_user(session, response.user.id)
    user.email_confirmed_at = now
    return user.id


async def seed_player(
    session: AsyncSession, email: str, display_name: str, now: datetime
) -> uuid.UUID:
    user_id = await seed_account(session, email, UserRole.PLAYER, now)
    profile = UserUpdate(
        display_name=display_name, favourite_games=["magic-the-gathering", "catan", "kill-team"]
    )
    await update_profile(session, user_id, profile)
    return user_id


async def seed_store(
    session: AsyncSession, owner_email: str, template: StoreTemplate, now: datetime
) -> uuid.UUID:
    owner_id = await seed_account(session, owner_email, UserRole.ORGANIZER, now)
    fields = StoreCreate(
        name=template.name,
        address=f"{template.address}, Chicago",
        lat=template.lat,
        lng=template.lng,
        hours="Every day, 11:00–23:00",
        time_zone="America/Chicago",
        currency="USD",
    )
    return (await create_store(session, owner_id, fields, now)).id
