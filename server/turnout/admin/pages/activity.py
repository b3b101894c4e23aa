from typing import Annotated

from fastapi import APIRouter, Query, Response
from fastapi.responses import HTMLResponse

from turnout.admin.audit import list_audit_entries
from turnout.admin.pages.dependencies import AdminLayout
from turnout.database import DatabaseSession
from turnout.schemas.admin import ListQuery

router = APIRouter(prefix="/admin/activity", default_response_class=HTMLResponse)


@router.get("")
async def show_activity(
    query: Annotated[ListQuery, Query()], layout: AdminLayout, session: DatabaseSession
) -> Response:
    page = await list_audit_entries(session, query.page)
    return await layout.render_page("admin/activity.html", page=page)
