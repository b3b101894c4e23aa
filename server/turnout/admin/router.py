from fastapi import APIRouter, Depends

from turnout.admin.pages import activity, games, public, reports, sessions, stores
from turnout.admin.pages.dependencies import check_csrf_token, require_admin
from turnout.admin.reports import create_report
from turnout.auth.dependencies import CurrentUser
from turnout.clock import Now
from turnout.database import DatabaseSession
from turnout.schemas.reports import ReportCreate

SIGNED_IN_PAGE_ROUTERS = (stores.router, reports.router, games.router, activity.router)

router = APIRouter()


@router.post("/reports", status_code=204, tags=["reports"])
async def submit_report(
    body: ReportCreate, user: CurrentUser, session: DatabaseSession, now: Now
) -> None:
    await create_report(session, user.id, body, now)


router.include_router(public.router, include_in_schema=False)
router.include_router(
    sessions.router, include_in_schema=False, dependencies=[Depends(check_csrf_token)]
)
for page_router in SIGNED_IN_PAGE_ROUTERS:
    router.include_router(
        page_router,
        include_in_schema=False,
        dependencies=[Depends(require_admin), Depends(check_csrf_token)],
    )
