import pytest

from turnout.middleware import KILOBYTE, MAX_JSON_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


class CountingBody:
    """A 10 MB request body that records how much of it was read."""

    def __init__(self):
        self.read_byte_count = 0

    async def __aiter__(self):
        for _ in range(10_000):
            self.read_byte_count += KILOBYTE
            yield b" " * KILOBYTE


async def test_response_has_server_time_and_request_id(client):
    response = await client.get("/health")

    assert response.headers["X-Server-Time"] == "2027-03-01T12:00:00.000+00:00"
    assert len(response.headers["X-Request-Id"]) == 16


async def test_response_forbids_http_caching(client, player):
    response = await client.get("/me", headers=player.headers)

    assert response.headers["Cache-Control"] == "no-store"


async def test_static_file_may_be_cached(client):
    response = await client.get("/static/theme.css")

    assert response.headers["Cache-Control"] == "no-cache"


async def test_font_is_cached_without_revalidation(client):
    response = await client.get("/static/fonts/Outfit-Bold.ttf")

    assert response.headers["Cache-Control"] == "max-age=86400"


@pytest.mark.parametrize(
    ("method", "path", "expected_status", "expected_code"),
    [("GET", "/unknown", 404, "not_found"), ("PUT", "/health", 405, "method_not_allowed")],
)
async def test_routing_error_has_error_body(client, method, path, expected_status, expected_code):
    response = await client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert response.json().keys() == {"code", "message", "details"}


@pytest.mark.parametrize(
    ("path", "expected_media_type"), [("/me", "application/json"), ("/unknown", "text/html")]
)
async def test_only_errors_outside_api_routes_are_pages(client, path, expected_media_type):
    response = await client.get(path, headers={"Accept": "text/html, image/gif, */*; q=.2"})

    assert response.headers["Content-Type"].startswith(expected_media_type)


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"null", b"NaN", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5000],
    ids=lambda content: repr(content[:8]),
)
async def test_malformed_json_is_invalid_input(client, content):
    response = await client.post("/auth/session", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


@pytest.mark.parametrize("content_type", ["text/plain", "multipart/form-data"])
async def test_wrong_content_type_is_invalid_input(client, content_type):
    headers = {"Content-Type": content_type}

    response = await client.post("/auth/session", content=b"\xff{}", headers=headers)

    assert response.status_code == 422


async def test_validation_error_names_every_field_without_echoing_input(client):
    response = await client.post("/auth/accounts", json={"password": "hunter2"})

    field_names = [field["name"] for field in response.json()["details"]["fields"]]
    assert field_names == ["email", "password", "role"]
    assert "hunter2" not in response.text


async def test_body_with_oversized_content_length_is_not_read(client):
    body = CountingBody()
    headers = {**JSON_HEADERS, "Content-Length": str(MAX_JSON_BODY_BYTES + 1)}

    response = await client.post("/auth/session", content=body, headers=headers)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
    assert body.read_byte_count == 0


async def test_chunked_body_is_read_only_up_to_limit(client):
    body = CountingBody()

    response = await client.post("/auth/session", content=body, headers=JSON_HEADERS)

    assert response.status_code == 413
    assert body.read_byte_count == MAX_JSON_BODY_BYTES + KILOBYTE
