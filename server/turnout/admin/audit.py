import uuid
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.admin.paging import NumberedPage, fetch_page
from turnout.models.admin import Admin, AuditAction, AuditEntry


@dataclass(frozen=True)
class AuditContext:
    """Who acts and when. `admin_id` is None for a CLI command."""

    admin_id: uuid.UUID | None
    now: datetime


def record_action(
    session: AsyncSession,
    context: AuditContext,
    action: AuditAction,
    subject_id: uuid.UUID | str,
    subject_name: str,
    note: str = "",
) -> None:
    session.add(
        AuditEntry(
            admin_id=context.admin_id,
            action=action,
            subject_id=str(subject_id),
            subject_name=subject_name,
            note=note,
            created_at=context.now,
        )
    )


async def list_audit_entries(
    session: AsyncSession, page_number: int, *conditions: ColumnElement[bool]
) -> NumberedPage:
    statement = select(AuditEntry, Admin.email).outerjoin(Admin).where(*conditions)
    return await fetch_page(session, statement.order_by(AuditEntry.id.desc()), page_number)
