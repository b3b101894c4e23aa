from tests.factories.accounts import PASSWORD, build_auth_headers


async def sign_up(client, **overrides):
    body = {"email": "mira@example.com", "password": PASSWORD, "role": "player", **overrides}
    return await client.post("/auth/accounts", json=body)


async def sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/session", json={"email": email, "password": password})


async def is_token_valid(client, token):
    response = await client.get("/me", headers=build_auth_headers(token))
    return {200: True, 401: False}[response.status_code]
