import uuid

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.errors import ForbiddenError
from turnout.models.store import IS_STORE_APPROVED, Store


class StoreNotApprovedError(ForbiddenError):
    code = "store_not_approved"


async def check_store_approved(
    session: AsyncSession, store_id: uuid.UUID, user_message: str
) -> None:
    if not await session.scalar(select(exists().where(Store.id == store_id, IS_STORE_APPROVED))):
        raise StoreNotApprovedError(
            f"store_id={store_id} is not approved", user_message=user_message
        )
