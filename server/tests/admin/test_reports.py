import uuid

import pytest

from tests.factories.accounts import create_avatar, create_player, create_players
from tests.factories.events import create_event
from tests.factories.notifications import list_notification_types
from tests.factories.registrations import create_registration
from tests.factories.reports import create_report
from turnout.admin.reports import REPORT_LIMIT


@pytest.fixture
async def reporter(session):
    return await create_player(session)


async def submit_report(client, reporter, target_type, target_id, reason="Offensive"):
    id_field_name = "eventId" if target_type == "event" else "userId"
    body = {"targetType": target_type, id_field_name: str(target_id), "reason": reason}
    return await client.post("/reports", json=body, headers=reporter.headers)


async def test_reports_of_one_target_are_shown_together(admin, client, reporter, player, event):
    await submit_report(client, reporter, "event", event.id, "A scam")
    await submit_report(client, player, "event", event.id, "No such store")

    page = await admin.read_page("/admin/reports")

    assert page.count("<article") == 1
    for expected_text in [event.title, "2 reports", "A scam", "No such store"]:
        assert expected_text in page


async def test_repeated_report_replaces_reason(admin, client, reporter, player):
    await submit_report(client, reporter, "player_name", player.id, "First reason")
    await submit_report(client, reporter, "player_name", player.id, "Second reason")

    page = await admin.read_page("/admin/reports")

    assert "Second reason" in page
    assert "First reason" not in page


async def test_draft_event_cannot_be_reported(client, session, reporter, owner):
    draft = await create_event(session, owner, state="draft")

    assert (await submit_report(client, reporter, "event", draft.id)).status_code == 404


async def test_unknown_player_cannot_be_reported(client, reporter):
    assert (await submit_report(client, reporter, "player_photo", uuid.uuid4())).status_code == 404


async def test_report_needs_id_that_matches_target_type(client, reporter, event):
    body = {"targetType": "player_name", "eventId": str(event.id), "reason": "Offensive"}

    response = await client.post("/reports", json=body, headers=reporter.headers)

    assert response.status_code == 422


async def test_reports_are_rate_limited(client, session, reporter):
    players = await create_players(session, REPORT_LIMIT.max_attempt_count + 1)

    responses = [await submit_report(client, reporter, "player_name", user.id) for user in players]

    assert [response.status_code for response in responses[-2:]] == [204, 429]


async def test_upholding_event_report_cancels_event(admin, session, reporter, player, event):
    await create_registration(session, event, player)
    await create_report(session, reporter, "event", event.id)

    await admin.submit_form(f"/admin/reports/event/{event.id}/uphold")

    assert await list_notification_types(session, player) == ["event_cancelled"]
    assert "No open reports" in await admin.read_page("/admin/reports")


async def test_upholding_event_report_notifies_store(admin, session, reporter, owner, event):
    await create_report(session, reporter, "event", event.id)

    await admin.submit_form(f"/admin/reports/event/{event.id}/uphold")

    assert await list_notification_types(session, owner) == ["event_cancelled"]


@pytest.mark.parametrize(
    ("target_type", "reset_field", "kept_field"),
    [("player_name", "displayName", "avatarUrl"), ("player_photo", "avatarUrl", "displayName")],
)
async def test_upholding_player_report_resets_only_reported_field(
    admin, client, session, reporter, player, target_type, reset_field, kept_field
):
    await create_avatar(session, player)
    await create_report(session, reporter, target_type, player.id)

    await admin.submit_form(f"/admin/reports/{target_type}/{player.id}/uphold")

    profile = (await client.get("/me", headers=player.headers)).json()
    assert profile[reset_field] is None
    assert profile[kept_field] is not None
    assert await list_notification_types(session, player) == ["profile_reset"]


async def test_dismissed_report_cannot_be_upheld(admin, session, reporter, event):
    await create_report(session, reporter, "event", event.id)
    await admin.submit_form(f"/admin/reports/event/{event.id}/dismiss")

    response = await admin.submit_form(f"/admin/reports/event/{event.id}/uphold")

    await session.refresh(event)
    assert (response.status_code, event.state) == (409, "published")


@pytest.mark.parametrize("target_type", ["event", "player_name", "player_photo"])
async def test_unknown_target_cannot_be_upheld(admin, target_type):
    response = await admin.submit_form(f"/admin/reports/{target_type}/{uuid.uuid4()}/uphold")

    assert response.status_code == 409


async def test_activity_names_player_by_id_only(admin, session, reporter, player):
    await create_report(session, reporter, "player_name", player.id)
    await admin.submit_form(f"/admin/reports/player_name/{player.id}/dismiss")

    page = await admin.read_page("/admin/activity")

    assert str(player.id) in page
    assert player.display_name not in page
