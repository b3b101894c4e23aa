import uuid
from typing import Annotated

from fastapi import APIRouter, Query, Response
from fastapi.responses import HTMLResponse

from turnout.admin import reports
from turnout.admin.pages.dependencies import AdminLayout, CurrentAuditContext, redirect_after_action
from turnout.database import DatabaseSession
from turnout.models.admin import AuditAction
from turnout.models.event import ACTIVE_EVENT_STATES
from turnout.models.report import ReportTargetType
from turnout.schemas.admin import ListQuery
from turnout.schemas.common import build_avatar_url

router = APIRouter(prefix="/admin/reports", default_response_class=HTMLResponse)


@router.get("")
async def show_reports(
    query: Annotated[ListQuery, Query()], layout: AdminLayout, session: DatabaseSession
) -> Response:
    return await layout.render_page(
        "admin/reports.html",
        page=await reports.list_reported_targets(session, query.page),
        cancellable_states=ACTIVE_EVENT_STATES,
        build_avatar_url=build_avatar_url,
    )


@router.post("/{target_type}/{target_id}/uphold")
async def uphold_reports(
    target_type: ReportTargetType,
    target_id: uuid.UUID,
    context: CurrentAuditContext,
    session: DatabaseSession,
) -> Response:
    action = await reports.uphold_reports(session, target_type, target_id, context)
    return redirect_after_action("/admin/reports", action)


@router.post("/{target_type}/{target_id}/dismiss")
async def dismiss_reports(
    target_type: ReportTargetType,
    target_id: uuid.UUID,
    context: CurrentAuditContext,
    session: DatabaseSession,
) -> Response:
    action = AuditAction.REPORT_DISMISSED
    await reports.close_reports(session, target_type, target_id, action, context)
    return redirect_after_action("/admin/reports", action)
