from dataclasses import replace

from sqlalchemy import update

from tests.factories.accounts import create_organizer
from tests.support import NOW
from turnout.models.store import StaffTenure, Store, StoreStatus
from turnout.models.user import User

# The default position of a store: the centre of Chicago.
STORE_LAT = 41.88
STORE_LNG = -87.63
KM_PER_LAT_DEGREE = 111.195

STORE_FIELDS = {
    "name": "Sleeve & Shuffle",
    "address": "14 Cooper Lane, Chicago",
    "lat": STORE_LAT,
    "lng": STORE_LNG,
    "hours": "Tue–Sun, 11:00–22:00",
    "time_zone": "America/Chicago",
    "currency": "USD",
}


async def create_store_owner(session, distance_km=0, **columns):
    """Create an approved store `distance_km` north of the default position; return its owner.

    `columns` override those of `Store`. The store's id is the account's `store_id`.
    """
    owner = await create_organizer(session)
    defaults = {
        **STORE_FIELDS,
        "lat": STORE_LAT + distance_km / KM_PER_LAT_DEGREE,
        "status": StoreStatus.APPROVED,
        "owner_user_id": owner.id,
        "created_at": NOW,
    }
    store = Store(**{**defaults, **columns})
    session.add_all([store, StaffTenure(user_id=owner.id, joined_at=NOW)])
    await session.flush()
    await session.execute(update(User).where(User.id == owner.id).values(store_id=store.id))
    return replace(owner, store_id=store.id)


async def create_staff_member(session, owner, joined_at=NOW):
    organizer = await create_organizer(session, store_id=owner.store_id)
    session.add(StaffTenure(user_id=organizer.id, joined_at=joined_at))
    await session.flush()
    return organizer
