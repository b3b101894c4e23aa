"""Builds the API's responses from a tournament."""

import uuid
from collections import defaultdict
from collections.abc import Sequence

from turnout.models.round import Match, Round
from turnout.models.round_format import PairingSystem, RoundStage
from turnout.results.importing.matching import fold_name
from turnout.rounds.tournament import Tournament
from turnout.schemas.results import Participant
from turnout.schemas.rounds import (
    MatchDetail,
    MatchReport,
    PlayerScore,
    RoundDetail,
    RoundStanding,
)

# Indexed by the number of rounds that follow.
BRACKET_ROUND_TITLES = ("Final", "Semi-finals", "Quarter-finals", "Top 16")


def get_round_title(tournament: Tournament, round_number: int) -> str:
    settings = tournament.settings
    if round_number <= settings.round_count:
        return f"Round {round_number} of {settings.round_count}"
    if settings.pairing_system is PairingSystem.PODS:
        return "Final table"
    bracket_round_count = (max(count_top_cut_players(tournament), 2) - 1).bit_length()
    return BRACKET_ROUND_TITLES[settings.round_count + bracket_round_count - round_number]


def count_top_cut_players(tournament: Tournament) -> int:
    if top_cut_rounds := tournament.get_rounds(RoundStage.TOP_CUT):
        return sum(len(match.registration_ids) for match in top_cut_rounds[0].matches)
    return min(tournament.settings.top_cut_size, len(tournament.active_ids))


def build_scores(match: Match, scores: Sequence[int]) -> list[PlayerScore]:
    return [
        PlayerScore(registration_id=match.registration_ids[seat_index], score=score)
        for seat_index, score in enumerate(scores)
    ]


def build_match_detail(match: Match) -> MatchDetail:
    return MatchDetail(
        id=match.id,
        round_number=match.round_number,
        table_number=match.table_number,
        registration_ids=match.registration_ids,
        status=match.status,
        scores=build_scores(match, match.scores),
        drawn_game_count=match.drawn_game_count,
        reports=[
            MatchReport(
                registration_id=match.registration_ids[report["seat_index"]],
                scores=build_scores(match, report["scores"]),
                drawn_game_count=report["drawn_game_count"],
            )
            for report in match.reports
        ],
    )


def build_round_detail(
    tournament: Tournament, round_: Round, matches: Sequence[Match]
) -> RoundDetail:
    return RoundDetail(
        round_number=round_.round_number,
        stage=round_.stage,
        title=get_round_title(tournament, round_.round_number),
        ends_at=round_.ends_at,
        paused_remaining_seconds=round_.paused_remaining_seconds,
        matches=[build_match_detail(match) for match in matches],
    )


def build_current_round_detail(tournament: Tournament) -> RoundDetail:
    round_ = tournament.get_current_round()
    return build_round_detail(tournament, round_, round_.matches)


def build_pairing_names(tournament: Tournament) -> dict[uuid.UUID, str]:
    """Map registration ids to display names, with duplicates numbered in registration order."""
    groups: dict[str, list[Participant]] = defaultdict(list)
    for participant in tournament.participants_by_id.values():
        groups[fold_name(participant.display_name)].append(participant)
    return {
        item.registration_id: item.display_name + (f" #{number}" if len(group) > 1 else "")
        for group in groups.values()
        for number, item in enumerate(group, start=1)
    }


def build_standings(tournament: Tournament) -> list[RoundStanding]:
    pairing_names = build_pairing_names(tournament)
    return [
        RoundStanding.model_validate(
            {
                **tournament.participants_by_id[player.record.player_id].model_dump(),
                **{name.value: float(value) for name, value in player.tiebreakers.items()},
                "pairing_name": pairing_names[player.record.player_id],
                "rank": rank,
                "is_dropped": player.record.player_id in tournament.dropped_ids,
                "wins": player.record.wins,
                "losses": player.record.losses,
                "draws": player.record.draws,
                "match_points": player.record.match_points,
            }
        )
        for rank, player in enumerate(tournament.calculate_ranking(), start=1)
    ]
