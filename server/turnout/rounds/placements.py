"""Copies a tournament's ranking and records into the event's saved results."""

from sqlalchemy.ext.asyncio import AsyncSession

from turnout.live_updates import publish_event_changes
from turnout.results.service import get_results, replace_results
from turnout.rounds.errors import NoRoundError
from turnout.rounds.records import build_records
from turnout.rounds.tournament import Tournament, list_table_results
from turnout.schemas.results import ResultEntry, SavedResults


async def fill_results(session: AsyncSession, tournament: Tournament) -> SavedResults:
    """Save the current ranking as the placements. The records include top cut matches."""
    if not tournament.rounds:
        raise NoRoundError(f"event_id={tournament.event.id} has no rounds to rank")
    tournament.require_decided_matches()
    ranked_ids = [player.record.player_id for player in tournament.calculate_ranking()]
    records = build_records(ranked_ids, list_table_results(tournament.rounds))
    entries = [
        ResultEntry(
            registration_id=record.player_id,
            placement=placement,
            wins=record.wins,
            losses=record.losses,
            draws=record.draws,
        )
        for placement, record in enumerate(records.values(), start=1)
    ]
    tournament.settings.has_filled_results = True
    return await replace_results(session, tournament.event, entries)


async def propagate_round_change(session: AsyncSession, tournament: Tournament) -> None:
    """Keep the saved results equal to the rounds, and notify live clients.

    The results are filled once the last round is decided, follow later corrections, and are
    cleared while a match is undecided, so that a stale ranking cannot be finalized. Results that
    an organizer entered or edited are left unchanged.
    """
    settings = tournament.settings
    is_decided = bool(tournament.rounds) and not tournament.undecided_matches
    is_finished = is_decided and tournament.next_stage is None
    if settings.has_filled_results and not is_decided:
        settings.has_filled_results = False
        await replace_results(session, tournament.event, [])
    elif settings.has_filled_results or (
        is_finished and not (await get_results(session, tournament.event)).results
    ):
        await fill_results(session, tournament)
    await publish_event_changes(session, [tournament.event.id])
