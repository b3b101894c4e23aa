import uuid
from typing import Annotated

from fastapi import APIRouter, Form, Query, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from turnout.admin import audit, stores
from turnout.admin.pages.dependencies import AdminLayout, CurrentAuditContext, redirect_after_action
from turnout.clock import Now
from turnout.database import DatabaseSession
from turnout.models.admin import AuditAction, AuditEntry
from turnout.schemas.admin import StoreListQuery, SuspensionReason

router = APIRouter(prefix="/admin", default_response_class=HTMLResponse)


@router.get("")
async def redirect_to_stores() -> Response:
    return RedirectResponse("/admin/stores", 303)


@router.get("/stores")
async def show_stores(
    query: Annotated[StoreListQuery, Query()], layout: AdminLayout, session: DatabaseSession
) -> Response:
    return await layout.render_page(
        "admin/stores.html",
        query=query,
        page=await stores.list_stores(session, query),
        counts_by_status=await stores.count_stores_by_status(session),
    )


@router.get("/stores/{store_id}")
async def show_store(
    store_id: uuid.UUID, layout: AdminLayout, session: DatabaseSession, now: Now
) -> Response:
    return await layout.render_page(
        "admin/store.html",
        store=await stores.get_store(session, store_id),
        organizers=await stores.list_organizers(session, store_id),
        events=await stores.list_upcoming_events(session, store_id, now),
        history=await audit.list_audit_entries(session, 1, AuditEntry.subject_id == str(store_id)),
    )


@router.post("/stores/{store_id}/approve")
async def approve_store(
    store_id: uuid.UUID, context: CurrentAuditContext, session: DatabaseSession
) -> Response:
    await stores.approve_store(session, store_id, context)
    return redirect_after_action("/admin/stores", AuditAction.STORE_APPROVED)


@router.post("/stores/{store_id}/suspend")
async def suspend_store(
    store_id: uuid.UUID,
    reason: Annotated[SuspensionReason, Form()],
    context: CurrentAuditContext,
    session: DatabaseSession,
) -> Response:
    await stores.suspend_store(session, store_id, reason, context)
    return redirect_after_action(f"/admin/stores/{store_id}", AuditAction.STORE_SUSPENDED)


@router.post("/stores/{store_id}/restore")
async def restore_store(
    store_id: uuid.UUID, context: CurrentAuditContext, session: DatabaseSession
) -> Response:
    await stores.restore_store(session, store_id, context)
    return redirect_after_action(f"/admin/stores/{store_id}", AuditAction.STORE_RESTORED)
