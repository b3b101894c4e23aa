from typing import Annotated

from fastapi import APIRouter, Form, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from turnout.admin import accounts
from turnout.admin.pages.dependencies import (
    SIGN_IN_PATH,
    CookieToken,
    create_csrf_token,
    set_token_cookie,
)
from turnout.clock import Now
from turnout.database import DatabaseSession
from turnout.dependencies import AppSettings
from turnout.rate_limits import limit_by_address
from turnout.schemas.auth import SignInRequest
from turnout.templating import render_page

router = APIRouter(prefix="/admin", default_response_class=HTMLResponse)


@router.get("/sign-in")
async def show_sign_in(token: CookieToken, settings: AppSettings) -> Response:
    # Before sign-in the cookie names no session; it only binds the form's CSRF token.
    token = token or accounts.generate_token()
    response = render_page(
        "admin/sign_in.html", csrf_token=create_csrf_token(token, settings), email="", error=None
    )
    set_token_cookie(response, token)
    return response


@router.post("/sign-in", dependencies=[limit_by_address(accounts.SIGN_IN_ADDRESS_LIMIT)])
async def sign_in(
    form: Annotated[SignInRequest, Form()],
    token: CookieToken,
    session: DatabaseSession,
    settings: AppSettings,
    now: Now,
) -> Response:
    session_token = await accounts.sign_in(session, form, settings.bcrypt_rounds, now)
    if session_token is None:
        return render_page(
            "admin/sign_in.html",
            422,
            csrf_token=create_csrf_token(token, settings),
            email=form.email,
            error="Wrong email or password.",
        )
    response = RedirectResponse("/admin/stores", 303)
    set_token_cookie(response, session_token)
    return response


@router.post("/sign-out")
async def sign_out(token: CookieToken, session: DatabaseSession) -> Response:
    await accounts.sign_out(session, token)
    return RedirectResponse(SIGN_IN_PATH, 303)
