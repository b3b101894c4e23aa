"""The pages that the app stores require. They use no cookie, so they need no CSRF token."""

from typing import Annotated

from fastapi import APIRouter, Form, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from turnout.accounts import deletion
from turnout.auth import codes, limits
from turnout.auth.sessions import SESSION_LIFETIME
from turnout.clock import Now
from turnout.database import DatabaseSession
from turnout.dependencies import AppSettings
from turnout.mail.outbox import MAIL_LIFETIME
from turnout.models.auth import CodePurpose
from turnout.models.notification import NOTIFICATION_RETENTION
from turnout.rate_limits import limit_by_address
from turnout.schemas.auth import Code, Email, EmailText, normalize_email
from turnout.templating import render_page

router = APIRouter(default_response_class=HTMLResponse)


@router.get("/privacy")
async def show_privacy_policy(settings: AppSettings) -> Response:
    return render_page(
        "public/privacy.html",
        operator_identity=settings.operator_identity,
        session_days=SESSION_LIFETIME.days,
        notification_days=NOTIFICATION_RETENTION.days,
        mail_days=MAIL_LIFETIME.days,
    )


@router.get("/support")
async def show_support(settings: AppSettings) -> Response:
    return render_page("public/support.html", support_email=settings.support_email)


@router.get("/delete-account")
async def show_deletion_form() -> Response:
    return render_page("public/deletion_request.html", email="", error=None)


@router.post("/delete-account", dependencies=[limit_by_address(limits.CODE_REQUEST_ADDRESS_LIMIT)])
async def request_deletion_code(
    email: Annotated[EmailText, Form()], session: DatabaseSession, settings: AppSettings, now: Now
) -> Response:
    try:
        email = normalize_email(email)
    except ValueError as error:
        # A browser's own check accepts an address such as "name@gmail".
        return render_page("public/deletion_request.html", 422, email=email, error=str(error))
    await codes.request_code(session, email, CodePurpose.ACCOUNT_DELETION, settings, now)
    return render_page("public/deletion_code.html", email=email, error=None)


@router.get("/delete-account/confirm")
async def redirect_to_deletion_form() -> Response:
    """A browser that restores a tab may request the form's address with GET."""
    return RedirectResponse("/delete-account", 303)


@router.post(
    "/delete-account/confirm", dependencies=[limit_by_address(limits.CODE_ATTEMPT_ADDRESS_LIMIT)]
)
async def confirm_deletion(
    email: Annotated[Email, Form()],
    code: Annotated[Code, Form()],
    session: DatabaseSession,
    settings: AppSettings,
    now: Now,
) -> Response:
    try:
        user_id = await codes.consume_code(
            session, email, CodePurpose.ACCOUNT_DELETION, code, settings, now
        )
    except codes.InvalidCodeError as error:
        return render_page(
            "public/deletion_code.html", error.status_code, email=email, error=error.user_message
        )
    await deletion.delete_account(session, user_id, now)
    return render_page("public/deletion_complete.html")
