"""Stores and reads XP, levels, badges and per-game totals."""

import uuid
from collections import defaultdict
from collections.abc import Collection
from dataclasses import asdict

from sqlalchemy import delete, select, true, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.errors import NotFoundError
from turnout.locking import lock_users
from turnout.models.event import Event, EventState
from turnout.models.progression import GameTotal, SeenBadge, UserBadge
from turnout.models.registration import Registration
from turnout.models.result import Result
from turnout.models.store import Store
from turnout.models.user import User
from turnout.progression.badges import BADGES, BadgeCriteria
from turnout.progression.experience import calculate_level, calculate_level_start_xp
from turnout.progression.ranks import select_played_games
from turnout.progression.summary import FinalizedResult, ProgressionSummary, summarize_results
from turnout.schemas.progression import Badge, HomeStore, PlayedGame, Progress

# LIMIT keeps this an index lookup per registration; as a join, 512 players scan all results.
REGISTRATION_RESULT = (
    select(Result).where(Result.registration_id == Registration.id).limit(1).lateral()
)


async def load_summaries(
    session: AsyncSession, user_ids: Collection[uuid.UUID]
) -> dict[uuid.UUID, ProgressionSummary]:
    rows = await session.execute(
        select(
            Registration.user_id,
            Event.id,
            Event.store_id,
            Event.game_id,
            Event.starts_at,
            Event.finalized_at,
            REGISTRATION_RESULT.c.placement,
            REGISTRATION_RESULT.c.xp_awarded,
        )
        .join_from(Registration, REGISTRATION_RESULT, true())
        .join(Event, Event.id == Registration.event_id)
        .where(Registration.user_id.in_(user_ids), Event.state == EventState.FINALIZED)
    )
    results_by_user_id = defaultdict(list)
    for user_id, *values in rows:
        results_by_user_id[user_id].append(FinalizedResult._make(values))
    return {user_id: summarize_results(results_by_user_id[user_id]) for user_id in user_ids}


async def recompute_progression(session: AsyncSession, user_ids: Collection[uuid.UUID]) -> None:
    """Rebuild the users' XP, level, badges and game totals from all their finalized results."""
    # Results are read after the lock, so they include those of a concurrent finalize.
    users = await lock_users(session, user_ids)
    summaries = await load_summaries(
        session, [user.id for user in users if user.deletion_requested_at is None]
    )
    user_rows = [
        {"id": user_id, "xp": summary.xp, "level": calculate_level(summary.xp)}
        for user_id, summary in summaries.items()
    ]
    game_total_rows = [
        {"user_id": user_id, "game_id": game_id, "home_store_id": summary.home_store_id, "xp": xp}
        for user_id, summary in summaries.items()
        for game_id, xp in summary.xp_by_game_id.items()
    ]
    badge_rows = [
        {
            "user_id": user_id,
            "badge_id": badge_id,
            "event_id": result.event_id,
            "earned_at": result.finalized_at,
        }
        for user_id, summary in summaries.items()
        for badge_id, result in summary.earning_result_by_badge_id.items()
    ]
    if user_rows:
        await session.execute(update(User), user_rows)
    for model, rows in ((GameTotal, game_total_rows), (UserBadge, badge_rows)):
        await session.execute(delete(model).where(model.user_id.in_(summaries)))
        if rows:
            await session.execute(insert(model), rows)


async def erase_progression(session: AsyncSession, user_id: uuid.UUID) -> None:
    for model in (GameTotal, UserBadge, SeenBadge):
        await session.execute(delete(model).where(model.user_id == user_id))


async def get_progress(session: AsyncSession, user_id: uuid.UUID) -> Progress:
    summary = (await load_summaries(session, [user_id]))[user_id]
    home_store = await session.scalar(select(Store).where(Store.id == summary.home_store_id))
    games = await session.execute(select_played_games(user_id))
    level = calculate_level(summary.xp)
    return Progress(
        xp=summary.xp,
        level=level,
        level_start_xp=calculate_level_start_xp(level),
        next_level_xp=calculate_level_start_xp(level + 1),
        event_count=summary.criteria_values[BadgeCriteria.EVENT_COUNT],
        best_placement=summary.best_placement,
        home_store=HomeStore.model_validate(home_store) if home_store else None,
        games=[PlayedGame.model_validate(game) for game in games],
    )


async def list_badges(session: AsyncSession, user_id: uuid.UUID) -> list[Badge]:
    summary = (await load_summaries(session, [user_id]))[user_id]
    earned_rows = await session.execute(
        select(UserBadge.badge_id, UserBadge.earned_at, Event.title)
        .join(Event)
        .where(UserBadge.user_id == user_id)
    )
    earned_by_id = {badge_id: (earned_at, title) for badge_id, earned_at, title in earned_rows}
    seen_ids = set(
        await session.scalars(select(SeenBadge.badge_id).where(SeenBadge.user_id == user_id))
    )
    badges = []
    for badge in BADGES:
        earned_at, event_title = earned_by_id.get(badge.id, (None, None))
        badges.append(
            Badge(
                **asdict(badge),
                progress=min(summary.criteria_values[badge.criteria], badge.target),
                earned_at=earned_at,
                event_title=event_title,
                is_seen=badge.id in seen_ids,
            )
        )
    return badges


async def mark_badge_seen(session: AsyncSession, user_id: uuid.UUID, badge_id: str) -> None:
    if await session.get(UserBadge, (user_id, badge_id)) is None:
        raise NotFoundError(f"user_id={user_id} has not earned badge_id={badge_id}")
    await session.execute(
        insert(SeenBadge).values(user_id=user_id, badge_id=badge_id).on_conflict_do_nothing()
    )
