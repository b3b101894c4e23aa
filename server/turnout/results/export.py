"""Mails an event's registration list or standings to an organizer as CSV."""

import csv
import io
import uuid
from collections.abc import Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from turnout.mail.outbox import Attachment, queue_attachment_mail
from turnout.models.event import Event
from turnout.models.registration import RegistrationStatus
from turnout.models.store import Store
from turnout.registrations.queries import list_organizer_registrations
from turnout.results.errors import NoResultsError
from turnout.results.queries import list_saved_standings
from turnout.schemas.results import ExportContent

Cell = str | int | None

FORMULA_PREFIXES = ("=", "+", "-", "@")
STATUS_LABELS = {
    RegistrationStatus.REGISTERED: "Registered",
    RegistrationStatus.WAITLISTED: "Waitlisted",
    RegistrationStatus.CHECKED_IN: "Checked in",
    RegistrationStatus.NO_SHOW: "No-show",
}


async def queue_event_export(
    session: AsyncSession, event: Event, user_id: uuid.UUID, content: ExportContent, now: datetime
) -> None:
    time_zone = ZoneInfo((await session.get_one(Store, event.store_id)).time_zone)
    if content is ExportContent.REGISTRATIONS:
        rows = await build_registration_rows(session, event, time_zone)
    else:
        rows = await build_standing_rows(session, event)
    await queue_attachment_mail(
        session,
        user_id,
        now,
        subject=f"{content.capitalize()} for {event.title}",
        body=f"The {content} for {event.title} are attached. The file opens in any spreadsheet.",
        attachment=Attachment(
            filename=f"{content}-{event.starts_at.astimezone(time_zone):%Y-%m-%d}.csv",
            media_type="text/csv",
            content=encode_csv(rows),
        ),
    )


async def build_registration_rows(
    session: AsyncSession, event: Event, time_zone: ZoneInfo
) -> list[Sequence[Cell]]:
    def format_time(instant: datetime | None) -> str | None:
        return f"{instant.astimezone(time_zone):%Y-%m-%d %H:%M}" if instant else None

    rows = (
        (
            registration.display_name,
            STATUS_LABELS[registration.status],
            format_time(registration.created_at),
            format_time(registration.checked_in_at),
            "Yes" if registration.fee_paid else "No",
            "Yes" if registration.is_walk_in else "No",
        )
        for registration in await list_organizer_registrations(session, event.id)
    )
    return [("Name", "Status", "Registered at", "Checked in at", "Fee paid", "Walk-in"), *rows]


async def build_standing_rows(session: AsyncSession, event: Event) -> list[Sequence[Cell]]:
    rows = [
        (item.placement, item.display_name, item.wins, item.losses, item.draws)
        for item in await list_saved_standings(session, event.id)
    ]
    if not rows:
        raise NoResultsError(f"event_id={event.id} has no saved results")
    return [("Rank", "Name", "Wins", "Losses", "Draws"), *rows]


def encode_csv(rows: Sequence[Sequence[Cell]]) -> bytes:
    buffer = io.StringIO()
    # Quoting all text keeps a name with a semicolon in one cell in any spreadsheet locale.
    writer = csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows([escape_formula(cell) for cell in row] for row in rows)
    # Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
    return buffer.getvalue().encode("utf-8-sig")


def escape_formula(cell: Cell) -> Cell:
    """Prefix an apostrophe to text that a spreadsheet would evaluate."""
    return f"'{cell}" if isinstance(cell, str) and cell.startswith(FORMULA_PREFIXES) else cell
