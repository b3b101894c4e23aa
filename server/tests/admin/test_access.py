import re

import pytest
from fastapi.routing import iter_route_contexts

from tests.factories.accounts import PASSWORD
from tests.support import BCRYPT_ROUNDS
from turnout.admin.accounts import create_admin
from turnout.admin.pages.dependencies import COOKIE_NAME
from turnout.admin.router import router

ROUTES = [
    (method, re.sub(r"{\w+}", "x", route.path))
    for route in iter_route_contexts(router.routes)
    for method in sorted(route.methods)
    if route.path.startswith("/admin")
]
SIGNED_IN_ROUTES = [(method, path) for method, path in ROUTES if "/sign-" not in path]
FORM_PATHS = [path for method, path in ROUTES if method == "POST"]


@pytest.mark.parametrize(("method", "path"), SIGNED_IN_ROUTES)
async def test_page_redirects_app_user_to_sign_in(client, owner, method, path):
    client.cookies.set(COOKIE_NAME, owner.token)

    response = await client.request(method, path, headers=owner.headers)

    assert (response.status_code, response.headers["Location"]) == (303, "/admin/sign-in")


@pytest.mark.parametrize("path", FORM_PATHS)
async def test_form_requires_csrf_token(admin, path):
    response = await admin.submit_form(path, csrfToken="é")

    assert response.status_code == 403
    assert "This form has expired" in response.text


async def test_csrf_token_of_another_cookie_is_rejected(signed_out_admin):
    token_before_sign_in = await signed_out_admin.get_csrf_token()
    await signed_out_admin.sign_in()

    response = await signed_out_admin.submit_form("/admin/sign-out", csrfToken=token_before_sign_in)

    assert response.status_code == 403


async def test_sign_in_sets_secure_cookie(signed_out_admin):
    response = await signed_out_admin.sign_in()

    assert set(response.headers["Set-Cookie"].split("; ")) > {"Secure", "HttpOnly", "SameSite=lax"}
    assert await signed_out_admin.is_signed_in()


async def test_wrong_password_shows_error_and_keeps_email(signed_out_admin):
    response = await signed_out_admin.sign_in("wrong password")

    assert "Wrong email or password." in response.text
    assert signed_out_admin.email in response.text
    assert not await signed_out_admin.is_signed_in()


async def test_app_account_cannot_sign_in(signed_out_admin, owner):
    await signed_out_admin.submit_form("/admin/sign-in", email=owner.email, password=PASSWORD)

    assert not await signed_out_admin.is_signed_in()


async def test_sign_in_is_refused_after_five_failures(signed_out_admin):
    for _ in range(5):
        await signed_out_admin.sign_in("wrong password")

    response = await signed_out_admin.sign_in()

    assert response.status_code == 429


async def test_sign_out_ends_session(admin):
    await admin.submit_form("/admin/sign-out")

    assert not await admin.is_signed_in()


async def test_session_expires_after_12_hours(admin, clock):
    clock.advance(hours=12)

    assert not await admin.is_signed_in()


async def test_new_password_ends_session(admin, session):
    await create_admin(session, admin.email, "a brand new password", BCRYPT_ROUNDS)

    assert not await admin.is_signed_in()
