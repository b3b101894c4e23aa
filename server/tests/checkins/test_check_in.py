from datetime import datetime, timedelta

import pytest

from tests.factories.accounts import create_player
from tests.factories.events import create_event
from tests.factories.registrations import create_registration
from tests.factories.results import (
    create_running_event,
    get_error,
    post_finalize,
    post_reopen,
    send_concurrently,
)
from tests.factories.stores import create_store_owner
from tests.support import NOW
from turnout.models.event import EventState
from turnout.models.registration import RegistrationStatus

EARLIER = NOW - timedelta(minutes=10)


@pytest.fixture
async def attended(session):
    return await create_running_event(session, player_count=0)


@pytest.fixture
async def registration(session, attended):
    return await create_registration(session, attended.event, await create_player(session))


@pytest.fixture
def post_scan(client, attended, registration):
    async def post(scanned_at=NOW, **fields):
        body = {
            "eventId": str(attended.event.id),
            "token": registration.check_in_token,
            "scannedAt": scanned_at.isoformat(),
            **fields,
        }
        return await client.post("/checkins", json=body, headers=attended.headers)

    return post


async def test_scan_one_hour_before_the_start_checks_the_player_in(session, attended, post_scan):
    attended.event.state = EventState.PUBLISHED
    attended.event.starts_at = NOW + timedelta(hours=1)
    await session.flush()

    response = await post_scan()

    assert response.json()["status"] == "checked_in"
    assert datetime.fromisoformat(response.json()["checkedInAt"]) == NOW


async def test_manual_check_in_uses_the_registration_id(post_scan, registration):
    response = await post_scan(token=None, registrationId=str(registration.id))

    assert response.json()["status"] == "checked_in"


async def test_scan_without_an_identifier_is_rejected(post_scan):
    assert get_error(await post_scan(token=None)) == (422, "invalid_input")


async def test_second_scan_reports_the_first_time(post_scan):
    await post_scan(EARLIER)

    response = await post_scan()

    assert get_error(response) == (409, "already_checked_in")
    assert datetime.fromisoformat(response.json()["details"]["checkedInAt"]) == EARLIER


async def test_earlier_scan_that_arrives_second_sets_the_time(session, post_scan, registration):
    await post_scan()

    await post_scan(EARLIER)

    await session.refresh(registration)
    assert registration.checked_in_at == EARLIER


async def test_retry_with_the_same_request_id_returns_the_original_success(post_scan):
    original_response = await post_scan(requestId="scan-1")
    await post_scan(requestId="scan-2")

    response = await post_scan(requestId="scan-1")

    assert (response.status_code, response.json()) == (200, original_response.json())


async def test_concurrent_scans_of_one_token_give_one_check_in(client, post_scan):
    responses = await send_concurrently(
        client, [post_scan(requestId=f"scan-{index}") for index in range(8)]
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


async def test_future_scan_time_is_clamped_to_server_time(post_scan):
    response = await post_scan(NOW + timedelta(days=1))

    assert datetime.fromisoformat(response.json()["checkedInAt"]) == NOW


@pytest.mark.parametrize("hours_after_start", [-2, 4])
async def test_queued_scan_at_a_window_bound_is_valid_after_the_end(
    post_scan, clock, hours_after_start
):
    clock.advance(days=1)

    response = await post_scan(NOW + timedelta(hours=hours_after_start))

    assert response.status_code == 200


async def test_early_scan_reports_when_check_in_opens(post_scan):
    response = await post_scan(NOW - timedelta(hours=2, seconds=1))

    assert get_error(response) == (409, "check_in_not_open")
    assert datetime.fromisoformat(response.json()["details"]["opensAt"]) == NOW - timedelta(hours=2)


async def test_scan_after_the_end_is_rejected(post_scan, clock):
    clock.advance(hours=4, seconds=1)

    assert get_error(await post_scan(clock.now)) == (409, "check_in_closed")


async def test_unknown_token_is_not_valid(post_scan):
    response = await post_scan(token="x" * 32)

    assert get_error(response) == (422, "invalid_token")
    assert response.json()["message"] == "Not valid for this event"


async def test_token_of_another_event_is_not_valid(session, post_scan):
    other_event = await create_event(session, await create_store_owner(session), starts_at=NOW)
    other = await create_registration(session, other_event, await create_player(session))

    assert get_error(await post_scan(token=other.check_in_token)) == (422, "invalid_token")


@pytest.mark.parametrize(
    ("status", "expected_reason"),
    [
        (RegistrationStatus.WAITLISTED, "This player is on the waitlist."),
        (RegistrationStatus.CANCELLED, "This registration was cancelled."),
    ],
)
async def test_token_without_a_seat_is_not_valid(
    session, attended, post_scan, status, expected_reason
):
    other = await create_registration(session, attended.event, await create_player(session), status)

    response = await post_scan(token=other.check_in_token)

    assert get_error(response) == (422, "invalid_token")
    assert response.json()["details"]["reason"] == expected_reason


async def test_scan_at_a_cancelled_event_is_rejected(session, attended, post_scan):
    attended.event.state = EventState.CANCELLED
    await session.flush()

    assert get_error(await post_scan()) == (409, "invalid_event_state")


async def test_scan_that_arrives_after_finalize_is_rejected(client, attended, post_scan):
    await post_finalize(client, attended)

    assert get_error(await post_scan(EARLIER)) == (409, "event_finalized")


async def test_scan_rejected_after_finalize_applies_after_reopen(client, attended, post_scan):
    await post_finalize(client, attended)
    await post_scan(EARLIER, requestId="scan-1")
    await post_reopen(client, attended)

    response = await post_scan(EARLIER, requestId="scan-1")

    assert response.json()["status"] == "checked_in"


async def test_retry_of_an_undone_scan_does_not_check_in_again(
    client, attended, registration, post_scan
):
    await post_scan(requestId="scan-1")
    await client.delete(f"/registrations/{registration.id}/checkin", headers=attended.headers)

    response = await post_scan(requestId="scan-1")

    assert response.json()["status"] == "registered"
