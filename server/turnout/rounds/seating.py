"""Chooses the tables of the next round."""

import uuid
from collections import Counter

import anyio.to_process

from turnout.models.round_format import PairingSystem, RoundStage
from turnout.rounds.errors import InvalidTablesError, NotEnoughPlayersError
from turnout.rounds.pairing import build_pairing_player
from turnout.rounds.pods import pair_pod_round
from turnout.rounds.records import build_records
from turnout.rounds.swiss import pair_swiss_round
from turnout.rounds.top_cut import Tables, pair_adjacent_positions, seed_bracket
from turnout.rounds.tournament import Tournament, get_winner_id, list_table_results

MIN_PLAYER_COUNT = 2
SWISS_TABLE_SIZE = 2
# Any round of such a field is paired within 30 ms, less than a worker process takes to start.
MAX_IN_PROCESS_PLAYER_COUNTS = {PairingSystem.SWISS: 64, PairingSystem.PODS: 16}
PAIRING_FUNCTIONS = {PairingSystem.SWISS: pair_swiss_round, PairingSystem.PODS: pair_pod_round}


async def choose_tables(
    tournament: Tournament, manual_tables: list[list[uuid.UUID]] | None
) -> Tables:
    if manual_tables is not None:
        validate_manual_tables(tournament, manual_tables)
        return dict(enumerate(manual_tables, start=1))
    if tournament.next_stage is RoundStage.REGULAR:
        return dict(enumerate(await pair_regular_round(tournament), start=1))
    if tournament.get_rounds(RoundStage.TOP_CUT):
        return advance_top_cut(tournament)
    return seed_top_cut(tournament)


async def pair_regular_round(tournament: Tournament) -> list[list[uuid.UUID]]:
    records = build_records(
        list(tournament.participants_by_id), list_table_results(tournament.rounds)
    )
    players = [
        build_pairing_player(record)
        for player_id, record in records.items()
        if player_id not in tournament.dropped_ids
    ]
    require_enough_players(len(players))
    pairing_system = tournament.settings.pairing_system
    pair_round = PAIRING_FUNCTIONS[pairing_system]
    seed = tournament.settings.seed + len(tournament.rounds)
    if len(players) <= MAX_IN_PROCESS_PLAYER_COUNTS[pairing_system]:
        return pair_round(players, seed)
    # A thread would not help: rustworkx and the pod search both need the GIL.
    return await anyio.to_process.run_sync(pair_round, players, seed)


def seed_top_cut(tournament: Tournament) -> Tables:
    ranked_ids = (player.record.player_id for player in tournament.calculate_ranking())
    active_ids = [player_id for player_id in ranked_ids if player_id not in tournament.dropped_ids]
    seeded_ids = active_ids[: tournament.settings.top_cut_size]
    require_enough_players(len(seeded_ids))
    if tournament.settings.pairing_system is PairingSystem.PODS:
        return {1: seeded_ids}
    return seed_bracket(seeded_ids)


def advance_top_cut(tournament: Tournament) -> Tables:
    winner_ids = {
        match.table_number: winner_id
        for match in tournament.get_current_round().matches
        if (winner_id := get_winner_id(match)) and winner_id not in tournament.dropped_ids
    }
    if not winner_ids:
        raise NotEnoughPlayersError(f"every winner in event_id={tournament.event.id} has dropped")
    return pair_adjacent_positions(winner_ids)


def require_enough_players(player_count: int) -> None:
    if player_count < MIN_PLAYER_COUNT:
        raise NotEnoughPlayersError(
            f"player_count={player_count} is below {MIN_PLAYER_COUNT}", player_count=player_count
        )


def validate_manual_tables(tournament: Tournament, tables: list[list[uuid.UUID]]) -> None:
    if tournament.next_stage is RoundStage.TOP_CUT:
        raise InvalidTablesError(
            "tables is not allowed for stage=top_cut",
            user_message="The top cut is paired from the standings.",
        )
    table_size = max(len(table) for table in tables)
    if tournament.settings.pairing_system is PairingSystem.SWISS and table_size > SWISS_TABLE_SIZE:
        raise InvalidTablesError(
            f"table_size={table_size} exceeds {SWISS_TABLE_SIZE}",
            user_message="A Swiss table has at most two players.",
            table_size=table_size,
        )
    active_ids = tournament.active_ids
    seat_counts = Counter(player_id for table in tables for player_id in table)
    invalid_ids = [id_ for id_, count in seat_counts.items() if count > 1 or id_ not in active_ids]
    if invalid_ids:
        raise InvalidTablesError(
            f"registration_ids={invalid_ids} are repeated, dropped or not checked in",
            user_message="Seat each player once, and only players who are still in the event.",
            registration_ids=invalid_ids,
        )
