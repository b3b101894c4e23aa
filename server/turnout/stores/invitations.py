"""Single-use codes with which an organizer joins a store."""

import hashlib
import re
import secrets
import uuid
from datetime import datetime, timedelta

from sqlalchemy import and_, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.auth.dependencies import StoreOrganizer
from turnout.locking import lock_rows
from turnout.models.store import StaffInvitation, Store
from turnout.rate_limits import RateLimit, consume_rate_limit, record_attempt
from turnout.schemas.stores import StaffInvitationResponse, StoreResponse
from turnout.stores.errors import InvalidInvitationError
from turnout.stores.queries import get_visible_store, lock_store
from turnout.stores.staff import add_staff_member, check_owner

# Without 0, O, 1 and I, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
CODE_LENGTH = 8
INVITATION_LIFETIME = timedelta(hours=48)
CREATION_LIMIT = RateLimit(
    "invitation_creation", 30, timedelta(days=1), "You've made a lot of invitations today."
)
ACCEPTANCE_LIMIT = RateLimit("invitation_acceptance", 10, timedelta(hours=1))


def hash_invitation_code(code: str) -> str:
    return hashlib.sha256(re.sub(r"[\s-]", "", code).upper().encode()).hexdigest()


async def create_invitation(
    session: AsyncSession, organizer: StoreOrganizer, now: datetime
) -> StaffInvitationResponse:
    store = await lock_store(session, organizer.store_id)
    check_owner(store, organizer.id)
    await consume_rate_limit(session, CREATION_LIMIT, store.id, now)
    await session.execute(
        delete(StaffInvitation).where(
            StaffInvitation.store_id == store.id, StaffInvitation.expires_at <= now
        )
    )
    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    expires_at = now + INVITATION_LIFETIME
    session.add(
        StaffInvitation(
            code_hash=hash_invitation_code(code), store_id=store.id, expires_at=expires_at
        )
    )
    return StaffInvitationResponse(code=code, expires_at=expires_at)


async def accept_invitation(
    session: AsyncSession, user_id: uuid.UUID, code: str, now: datetime
) -> StoreResponse:
    await record_attempt(session, ACCEPTANCE_LIMIT, user_id, now)
    is_match = and_(
        StaffInvitation.code_hash == hash_invitation_code(code), StaffInvitation.expires_at > now
    )
    # Closing a store deletes its invitations under this lock, so nobody joins a closed store.
    await lock_rows(session, Store, Store.id.in_(select(StaffInvitation.store_id).where(is_match)))
    store_id = await session.scalar(
        delete(StaffInvitation).where(is_match).returning(StaffInvitation.store_id)
    )
    if store_id is None:
        raise InvalidInvitationError("code is unknown, used or expired")
    await add_staff_member(session, store_id, user_id, now)
    return await get_visible_store(session, user_id, store_id, now)
