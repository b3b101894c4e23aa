import re
import uuid

import pytest

from tests.factories.events import create_event
from tests.factories.mail import deliver_mail
from tests.factories.reports import create_report
from tests.factories.stores import create_store_owner
from turnout.admin.paging import PAGE_SIZE


async def is_event_visible(client, player, event):
    return (await client.get(f"/events/{event.id}", headers=player.headers)).is_success


async def list_store_names(admin, **parameters):
    page = await admin.read_page("/admin/stores", **parameters)
    return re.findall(r'href="/admin/stores/[^"]+">([^<]+)<', page)


@pytest.mark.parametrize(("status", "action"), [("pending", "approve"), ("suspended", "restore")])
async def test_action_shows_stores_event_to_players(admin, client, session, player, status, action):
    owner = await create_store_owner(session, status=status)
    event = await create_event(session, owner)
    assert not await is_event_visible(client, player, event)

    await admin.submit_form(f"/admin/stores/{owner.store_id}/{action}")

    assert await is_event_visible(client, player, event)


async def test_suspension_hides_event_and_mails_reason(
    admin, client, session, clock, owner, player, event
):
    await admin.submit_form(f"/admin/stores/{owner.store_id}/suspend", reason="Fake events")

    [mail] = await deliver_mail(session, clock)
    assert mail.recipient == owner.email
    assert "Fake events" in mail.text
    assert not await is_event_visible(client, player, event)


async def test_suspension_requires_reason(admin, client, owner, player, event):
    response = await admin.submit_form(f"/admin/stores/{owner.store_id}/suspend", reason=" ")

    assert response.status_code == 422
    assert await is_event_visible(client, player, event)


async def test_activity_shows_who_did_what(admin, owner):
    await admin.submit_form(f"/admin/stores/{owner.store_id}/suspend", reason="Fake events")

    content = (await admin.read_page("/admin/activity")).partition("<main")[2]

    for expected_text in [admin.email, "Store suspended", "Sleeve &amp; Shuffle", "Fake events"]:
        assert expected_text in content


@pytest.mark.parametrize(
    ("status", "action"),
    [("pending", "approve"), ("approved", "suspend"), ("suspended", "restore")],
)
async def test_repeated_action_is_recorded_once(admin, session, status, action):
    owner = await create_store_owner(session, name="Pip and Pawn", status=status)

    for _ in range(2):
        await admin.submit_form(f"/admin/stores/{owner.store_id}/{action}", reason="Fake events")

    assert (await admin.read_page("/admin/activity")).count("Pip and Pawn") == 1


async def test_list_is_filtered_by_status_and_literal_search_text(admin, session):
    await create_store_owner(session, name="100% Dice", status="pending")
    await create_store_owner(session, name="100% Cards", status="approved")
    await create_store_owner(session, name="1000 Meeples", status="pending")

    assert await list_store_names(admin, status="pending", search="100%") == ["100% Dice"]


async def test_list_is_paged(admin, session):
    names = {f"Store {index}" for index in range(PAGE_SIZE + 1)}
    for name in names:
        await create_store_owner(session, name=name, status="pending")

    first_page, second_page = [await list_store_names(admin, page=number) for number in (1, 2)]

    assert (len(first_page), len(second_page)) == (PAGE_SIZE, 1)
    assert {*first_page, *second_page} == names


async def test_unknown_store_shows_error_page(admin):
    response = await admin.submit_form(f"/admin/stores/{uuid.uuid4()}/approve")

    assert response.status_code == 404
    assert "<h1>Page not found</h1>" in response.text


async def test_markup_in_store_name_shows_as_text_in_pages_and_mail(admin, session, clock, player):
    owner = await create_store_owner(session, name="<script>alert(1)</script>", status="pending")
    await create_report(session, player, "event", (await create_event(session, owner)).id)
    store_path = f"/admin/stores/{owner.store_id}"
    await admin.submit_form(f"{store_path}/approve")

    [mail] = await deliver_mail(session, clock)
    paths = ["/admin/stores", store_path, "/admin/reports", "/admin/activity"]
    pages = [await admin.read_page(path, status="approved") for path in paths]

    for html in [mail.html, *pages]:
        assert "<script" not in html
        assert "&lt;script&gt;alert(1)" in html
