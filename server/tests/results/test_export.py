import csv

import pytest
from sqlalchemy import select, update

from tests.factories.accounts import create_player
from tests.factories.results import create_placed_event, create_running_event, get_error
from turnout.models.mail import OutboxMail
from turnout.models.user import User


async def post_export(client, attended, content):
    return await client.post(
        f"{attended.path}/exports", json={"content": content}, headers=attended.headers
    )


async def read_attachment_rows(session, account):
    mail = (await session.scalars(select(OutboxMail).filter_by(user_id=account.id))).one()
    return list(csv.reader(mail.attachment_content.decode("utf-8-sig").splitlines()))


async def test_standings_are_mailed_to_the_organizer(client, session):
    player = await create_player(session, display_name='Zoë "Q", Jr')
    attended = await create_placed_event(session, players=[player])

    await post_export(client, attended, "standings")

    assert await read_attachment_rows(session, attended.organizer) == [
        ["Rank", "Name", "Wins", "Losses", "Draws"],
        ["1", 'Zoë "Q", Jr', "", "", ""],
    ]


async def test_registration_list_has_times_in_the_store_time_zone(client, session):
    attended = await create_running_event(session, player_count=1)

    await post_export(client, attended, "registrations")

    assert await read_attachment_rows(session, attended.organizer) == [
        ["Name", "Status", "Registered at", "Checked in at", "Fee paid", "Walk-in"],
        ["Player 1", "Checked in", "2027-03-01 06:00", "2027-03-01 06:00", "No", "No"],
    ]


@pytest.mark.parametrize("content", ["registrations", "standings"])
@pytest.mark.parametrize("name", ["=1+1", "+1+1", "-1+1", "@SUM(A1)"])
async def test_name_that_looks_like_a_formula_stays_text(client, session, content, name):
    player = await create_player(session, display_name=name)
    attended = await create_placed_event(session, players=[player])

    await post_export(client, attended, content)

    _, row = await read_attachment_rows(session, attended.organizer)
    assert f"'{name}" in row


async def test_standings_export_needs_results(client, session):
    attended = await create_running_event(session)

    assert get_error(await post_export(client, attended, "standings")) == (409, "no_results")


async def test_export_needs_a_confirmed_address(client, session):
    attended = await create_placed_event(session)
    await session.execute(update(User).values(email_confirmed_at=None))

    assert get_error(await post_export(client, attended, "standings")) == (409, "email_unconfirmed")
