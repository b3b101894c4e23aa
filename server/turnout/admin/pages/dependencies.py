"""The back office's cookie session, CSRF check and page layout."""

import hmac
from dataclasses import dataclass
from typing import Annotated

from fastapi import Cookie, Depends, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from sqlalchemy import func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from turnout.admin.accounts import find_session_admin
from turnout.admin.audit import AuditContext
from turnout.auth.tokens import sign_text
from turnout.clock import Now
from turnout.database import READ_METHODS, DatabaseSession
from turnout.dependencies import AppSettings
from turnout.errors import ApiError, ForbiddenError
from turnout.models.admin import Admin, AuditAction
from turnout.models.report import Report
from turnout.models.store import Store, StoreStatus
from turnout.settings import Settings
from turnout.templating import render_page

# The prefix makes browsers refuse this cookie from another host, including a sibling subdomain.
COOKIE_NAME = "__Host-turnout-admin"
SIGN_IN_PATH = "/admin/sign-in"

CookieToken = Annotated[str, Cookie(alias=COOKIE_NAME, default_factory=str)]

SELECT_OPEN_COUNTS = select(
    select(func.count()).where(Store.status == StoreStatus.PENDING).label("stores"),
    select(func.count(tuple_(Report.target_id, Report.target_type).distinct())).label("reports"),
)


class SignInRequiredError(ApiError):
    status_code = 303
    code = "sign_in_required"
    user_message = "Please sign in."

    @property
    def headers(self) -> dict[str, str]:
        return {"Location": SIGN_IN_PATH}


class InvalidCsrfTokenError(ForbiddenError):
    code = "invalid_csrf_token"
    user_message = "This form has expired. Go back, reload the page and try again."


def set_token_cookie(response: Response, token: str) -> None:
    response.set_cookie(COOKIE_NAME, token, secure=True, httponly=True, samesite="lax")


def create_csrf_token(cookie_token: str, settings: Settings) -> str:
    return sign_text(f"csrf:{cookie_token}", settings.secret_key)


async def check_csrf_token(request: Request, token: CookieToken, settings: AppSettings) -> None:
    if request.method in READ_METHODS:
        return
    submitted_token = str((await request.form()).get("csrfToken"))
    is_valid = submitted_token.isascii() and hmac.compare_digest(
        submitted_token, create_csrf_token(token, settings)
    )
    if not token or not is_valid:
        raise InvalidCsrfTokenError("csrfToken does not match the cookie")


async def require_admin(token: CookieToken, session: DatabaseSession, now: Now) -> Admin:
    admin = await find_session_admin(session, token, now)
    if admin is None:
        raise SignInRequiredError("cookie names no admin session")
    return admin


CurrentAdmin = Annotated[Admin, Depends(require_admin)]


async def create_audit_context(admin: CurrentAdmin, now: Now) -> AuditContext:
    return AuditContext(admin.id, now)


@dataclass(frozen=True)
class Layout:
    """Renders a page inside the signed-in navigation."""

    session: AsyncSession
    admin_email: str
    csrf_token: str
    completed_action: AuditAction | None

    async def render_page(
        self, template_name: str, status_code: int = 200, **context: object
    ) -> HTMLResponse:
        return render_page(
            template_name,
            status_code,
            admin_email=self.admin_email,
            csrf_token=self.csrf_token,
            completed_action=self.completed_action,
            open_counts=(await self.session.execute(SELECT_OPEN_COUNTS)).mappings().one(),
            **context,
        )


async def create_layout(
    admin: CurrentAdmin,
    token: CookieToken,
    session: DatabaseSession,
    settings: AppSettings,
    completed: AuditAction | None = None,
) -> Layout:
    return Layout(session, admin.email, create_csrf_token(token, settings), completed)


def redirect_after_action(path: str, action: AuditAction) -> RedirectResponse:
    """Redirect to a page that confirms `action`, so that a reload does not repeat it."""
    return RedirectResponse(f"{path}?completed={action}", 303)


CurrentAuditContext = Annotated[AuditContext, Depends(create_audit_context)]
AdminLayout = Annotated[Layout, Depends(create_layout)]
