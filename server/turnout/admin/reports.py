"""Users file reports in the app; an admin handles all reports of one target together."""

import uuid
from datetime import datetime, timedelta

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.accounts.avatars import remove_avatar
from turnout.admin.audit import AuditContext, record_action
from turnout.admin.paging import NumberedPage, fetch_page
from turnout.auth.users import lock_user
from turnout.errors import ConflictError, NotFoundError
from turnout.events.lifecycle import cancel_events
from turnout.locking import lock_event
from turnout.models.admin import AuditAction
from turnout.models.event import ACTIVE_EVENT_STATES, Event, EventState
from turnout.models.notification import NotificationType
from turnout.models.report import Report, ReportTargetType
from turnout.models.store import Store
from turnout.models.user import User
from turnout.notifications.creation import NewNotification, create_notifications
from turnout.rate_limits import RateLimit, consume_rate_limit
from turnout.registrations.errors import check_event_state
from turnout.schemas.reports import ReportCreate

REPORT_LIMIT = RateLimit("report", 20, timedelta(days=1), "You've sent a lot of reports today.")

AUDIT_ACTIONS_BY_TARGET_TYPE = {
    ReportTargetType.EVENT: AuditAction.EVENT_CANCELLED,
    ReportTargetType.PLAYER_NAME: AuditAction.PLAYER_NAME_RESET,
    ReportTargetType.PLAYER_PHOTO: AuditAction.PLAYER_PHOTO_REMOVED,
}


class ReportClosedError(ConflictError):
    code = "report_closed"
    user_message = "This report has already been handled."


async def create_report(
    session: AsyncSession, reporter_id: uuid.UUID, request: ReportCreate, now: datetime
) -> None:
    """File a report. Reporting the same target again replaces the reason."""
    target_id = request.get_target_id()
    if request.target_type is ReportTargetType.EVENT:
        is_reportable = exists().where(Event.id == target_id, Event.state != EventState.DRAFT)
    else:
        is_reportable = exists().where(User.id == target_id, User.deletion_requested_at.is_(None))
    if not await session.scalar(select(is_reportable)):
        raise NotFoundError(f"target_type={request.target_type} has no target_id={target_id}")
    await consume_rate_limit(session, REPORT_LIMIT, reporter_id, now)
    key = {"target_id": target_id, "target_type": request.target_type, "reporter_id": reporter_id}
    await session.execute(
        insert(Report)
        .values(**key, reason=request.reason, created_at=now)
        .on_conflict_do_update(index_elements=list(key), set_={"reason": request.reason})
    )


async def list_reported_targets(session: AsyncSession, page_number: int) -> NumberedPage:
    """List one row per target, longest waiting first, with its reasons newest first."""
    reasons = func.array_agg(Report.reason).aggregate_order_by(Report.created_at.desc())
    targets = (
        select(
            Report.target_type,
            Report.target_id,
            func.count().label("report_count"),
            func.min(Report.created_at).label("first_reported_at"),
            reasons.label("reasons"),
        )
        .group_by(Report.target_id, Report.target_type)
        .subquery()
    )
    statement = (
        select(targets, Event, Store, User)
        .outerjoin_from(targets, Event, Event.id == targets.c.target_id)
        .outerjoin(Store, Store.id == Event.store_id)
        .outerjoin(User, User.id == targets.c.target_id)
        .order_by(targets.c.first_reported_at, targets.c.target_id, targets.c.target_type)
    )
    return await fetch_page(session, statement, page_number)


async def close_reports(
    session: AsyncSession,
    target_type: ReportTargetType,
    target_id: uuid.UUID,
    action: AuditAction,
    context: AuditContext,
) -> None:
    reporter_ids = await session.scalars(
        delete(Report)
        .filter_by(target_id=target_id, target_type=target_type)
        .returning(Report.reporter_id)
    )
    if not reporter_ids.all():
        raise ReportClosedError(f"target_id={target_id} has no report of target_type={target_type}")
    event_title = await session.scalar(select(Event.title).filter_by(id=target_id))
    record_action(session, context, action, target_id, event_title or f"Player {target_id}")


async def cancel_reported_event(session: AsyncSession, event_id: uuid.UUID, now: datetime) -> None:
    event = await lock_event(session, event_id)
    check_event_state(event, *ACTIVE_EVENT_STATES)
    await cancel_events(session, [event], now)
    organizer_ids = await session.scalars(select(User.id).filter_by(store_id=event.store_id))
    notifications = [
        NewNotification(
            user_id=organizer_id,
            type=NotificationType.EVENT_CANCELLED,
            title="Turnout cancelled your event",
            body=f"{event.title} was reported, and we cancelled it after a review.",
            event_id=event.id,
            is_mailed=True,
        )
        for organizer_id in organizer_ids
    ]
    await create_notifications(session, notifications, now)


async def reset_profile_field(
    session: AsyncSession, target_type: ReportTargetType, user_id: uuid.UUID, now: datetime
) -> None:
    if target_type is ReportTargetType.PLAYER_NAME:
        user = await lock_user(session, user_id)
        user.display_name = None
        title = "Your name was reset"
    else:
        await remove_avatar(session, user_id)
        title = "Your photo was removed"
    notification = NewNotification(
        user_id=user_id,
        type=NotificationType.PROFILE_RESET,
        title=title,
        body="It was reported and isn't suitable for Turnout. Please choose another.",
    )
    await create_notifications(session, [notification], now)


async def uphold_reports(
    session: AsyncSession,
    target_type: ReportTargetType,
    target_id: uuid.UUID,
    context: AuditContext,
) -> AuditAction:
    """Cancel the reported event, or reset the reported name or photo."""
    action = AUDIT_ACTIONS_BY_TARGET_TYPE[target_type]
    await close_reports(session, target_type, target_id, action, context)
    if target_type is ReportTargetType.EVENT:
        await cancel_reported_event(session, target_id, context.now)
    else:
        await reset_profile_field(session, target_type, target_id, context.now)
    return action
