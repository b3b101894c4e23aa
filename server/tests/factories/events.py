from datetime import timedelta

from tests.support import NOW
from turnout.models.event import Event, EventState

DEFAULT_START = NOW + timedelta(days=3)
DEFAULT_DURATION = timedelta(hours=4)


async def create_event(session, organizer, starts_at=DEFAULT_START, **columns):
    """Create a published event of the organizer's store. `columns` override those of `Event`."""
    defaults = {
        "store_id": organizer.store_id,
        "game_id": "magic-the-gathering",
        "title": "Modern Showdown",
        "format": "Modern, Swiss",
        "description": "Bring a 60-card deck.",
        "starts_at": starts_at,
        "ends_at": starts_at + DEFAULT_DURATION,
        "capacity": 32,
        "fee_cents": 1500,
        "state": EventState.PUBLISHED,
        "created_at": NOW,
    }
    event = Event(**{**defaults, **columns})
    session.add(event)
    await session.flush()
    return event
