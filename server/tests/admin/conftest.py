import re

import pytest

from tests.factories.accounts import PASSWORD
from tests.support import BCRYPT_ROUNDS
from turnout.admin.accounts import create_admin


class AdminBrowser:
    """Submits back-office forms with the cookie and CSRF token that a browser would send."""

    email = "admin@example.com"

    def __init__(self, client):
        self.client = client

    async def read_page(self, path, **parameters):
        return (await self.client.get(path, params=parameters)).raise_for_status().text

    async def get_csrf_token(self):
        return re.search(r'"csrfToken" value="(\w+)"', await self.read_page("/admin/sign-in"))[1]

    async def submit_form(self, path, **fields):
        fields = {"csrfToken": await self.get_csrf_token(), **fields}
        return await self.client.post(path, data=fields, headers={"Accept": "text/html"})

    async def sign_in(self, password=PASSWORD):
        return await self.submit_form("/admin/sign-in", email=self.email, password=password)

    async def is_signed_in(self):
        return {200: True, 303: False}[(await self.client.get("/admin/stores")).status_code]


@pytest.fixture
async def signed_out_admin(client, session):
    await create_admin(session, AdminBrowser.email, PASSWORD, BCRYPT_ROUNDS)
    return AdminBrowser(client)


@pytest.fixture
async def admin(signed_out_admin):
    await signed_out_admin.sign_in()
    return signed_out_admin
