import uuid
from datetime import datetime
from typing import Annotated, Literal, Self

from pydantic import Field, StrictInt, model_validator

from turnout.models.event import MAX_CAPACITY
from turnout.models.round_format import (
    MatchStatus,
    PairingSystem,
    RoundStage,
    ScoringPreset,
    Tiebreaker,
)
from turnout.schemas.common import ApiModel, Page, create_validation_error
from turnout.schemas.results import Participant

MAX_ROUND_COUNT = 20
MAX_ROUND_DURATION_MINUTES = 480
MAX_TABLE_SIZE = 8
MAX_SCORE = 9999
MAX_DRAWN_GAME_COUNT = 3
TOP_CUT_SIZES = {PairingSystem.SWISS: (0, 2, 4, 8, 16), PairingSystem.PODS: (0, 2, 3, 4, 5)}


class RoundSettingsBody(ApiModel):
    pairing_system: PairingSystem
    scoring_preset: ScoringPreset
    round_count: Annotated[StrictInt, Field(ge=1, le=MAX_ROUND_COUNT)]
    round_duration_minutes: Annotated[StrictInt, Field(ge=1, le=MAX_ROUND_DURATION_MINUTES)]
    top_cut_size: StrictInt = Field(description="0 for none. With pods, the final table's size.")

    @model_validator(mode="after")
    def check_combination(self) -> Self:
        is_pods = self.pairing_system is PairingSystem.PODS
        if is_pods and self.scoring_preset is ScoringPreset.BEST_OF_THREE:
            raise create_validation_error("Best of three needs two players at a table.")
        if self.top_cut_size not in TOP_CUT_SIZES[self.pairing_system]:
            raise create_validation_error(
                "A final table seats 2 to 5 players."
                if is_pods
                else "A top cut has 2, 4, 8 or 16 players."
            )
        return self


class RoundCountQuery(ApiModel):
    pairing_system: PairingSystem
    player_count: int = Field(ge=0, le=MAX_CAPACITY)


class RoundCountSuggestion(ApiModel):
    round_count: int


ManualTable = Annotated[list[uuid.UUID], Field(min_length=1, max_length=MAX_TABLE_SIZE)]


class RoundRequest(ApiModel):
    tables: Annotated[list[ManualTable], Field(min_length=1, max_length=MAX_CAPACITY)] | None = None
    round_number: StrictInt | None = Field(
        default=None, ge=1, description="The round that the caller expects to create."
    )


class TimerExtension(ApiModel):
    minutes: Annotated[StrictInt, Field(ge=1, le=60)]


class PlayerScore(ApiModel):
    registration_id: uuid.UUID
    score: Annotated[StrictInt, Field(ge=0, le=MAX_SCORE)]


class MatchResultUpdate(ApiModel):
    scores: list[PlayerScore] = Field(min_length=1, max_length=MAX_TABLE_SIZE)
    drawn_game_count: Annotated[StrictInt, Field(ge=0, le=MAX_DRAWN_GAME_COUNT)] = 0


class MatchReport(ApiModel):
    registration_id: uuid.UUID = Field(description="The player who reported.")
    scores: list[PlayerScore]
    drawn_game_count: int


class MatchDetail(ApiModel):
    id: uuid.UUID
    round_number: int
    table_number: int
    registration_ids: list[uuid.UUID]
    status: MatchStatus
    scores: list[PlayerScore] = Field(description="Empty while the match is pending.")
    drawn_game_count: int
    reports: list[MatchReport]


class RoundDetail(ApiModel):
    round_number: int
    stage: RoundStage
    title: str = Field(examples=["Round 3 of 5", "Semi-finals", "Final table"])
    ends_at: datetime | None = Field(description="Null while the timer is paused.")
    paused_remaining_seconds: int | None
    matches: list[MatchDetail]


class RoundStanding(Participant):
    """A tiebreaker that the scoring preset does not use is null."""

    pairing_name: str = Field(description="The display name, numbered if others share it: Sam #2.")
    rank: int
    is_dropped: bool
    wins: int
    losses: int
    draws: int
    match_points: int
    opponent_match_win_rate: float | None = None
    opponent_opponent_match_win_rate: float | None = None
    game_win_rate: float | None = None
    opponent_game_win_rate: float | None = None
    victory_points: int | None = None
    victory_point_share: float | None = None


class RoundStandingPage(Page[RoundStanding]):
    pass


class RoundsQuery(ApiModel):
    round_number: Annotated[int, Field(ge=1)] | Literal["all"] | None = Field(
        default=None, description="The round whose matches an organizer gets; default latest."
    )


class RoundsOverview(ApiModel):
    """Every field has its default when the event uses no rounds."""

    settings: RoundSettingsBody | None = None
    suggested_round_count: int | None = None
    tiebreakers: list[Tiebreaker] = Field(default=[], description="In order of priority.")
    players: list[RoundStanding] = Field(
        default=[],
        description="In rank order. A player gets only their own row and their opponents'.",
    )
    my_registration_id: uuid.UUID | None = None
    rounds: list[RoundDetail] = Field(
        default=[], description="A player gets only their matches, an organizer one round's."
    )
    next_stage: RoundStage | None = Field(default=None, description="Null after the last round.")
    next_round_title: str | None = None
    has_filled_results: bool = Field(
        default=False, description="Whether the saved results came from the rounds, unedited."
    )
    display_path: str | None = Field(default=None, description="The TV page; organizers only.")
