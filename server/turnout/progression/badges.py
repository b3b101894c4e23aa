"""The badge catalogue. A badge is earned when its criteria's value reaches its target."""

import enum
from dataclasses import dataclass


class BadgeCriteria(enum.StrEnum):
    EVENT_COUNT = "event_count"
    FIRST_PLACE_COUNT = "first_place_count"
    GAME_COUNT = "game_count"


@dataclass(frozen=True)
class BadgeDefinition:
    id: str
    name: str
    description: str
    criteria: BadgeCriteria
    target: int


BADGES = (
    BadgeDefinition(
        id="first-tournament",
        name="First Tournament",
        description="Play your first tournament.",
        criteria=BadgeCriteria.EVENT_COUNT,
        target=1,
    ),
    BadgeDefinition(
        id="five-events",
        name="5 events",
        description="Play five events.",
        criteria=BadgeCriteria.EVENT_COUNT,
        target=5,
    ),
    BadgeDefinition(
        id="three-games",
        name="3 games",
        description="Play events in three different games.",
        criteria=BadgeCriteria.GAME_COUNT,
        target=3,
    ),
    BadgeDefinition(
        id="first-place",
        name="First place",
        description="Finish an event in first place.",
        criteria=BadgeCriteria.FIRST_PLACE_COUNT,
        target=1,
    ),
    BadgeDefinition(
        id="twenty-five-events",
        name="25 events",
        description="Play twenty-five events.",
        criteria=BadgeCriteria.EVENT_COUNT,
        target=25,
    ),
)
