import asyncio
from datetime import timedelta

import pytest

from dev.fake_mailer import FakeMailer
from tests.factories.accounts import create_player, create_players
from tests.factories.mail import deliver_mail
from tests.factories.notifications import notify_users
from turnout.database import open_session
from turnout.mail.delivery import deliver_due_mail, get_retry_delay


class FailingMailer(FakeMailer):
    def __init__(self, failing_recipient):
        super().__init__()
        self.failing_recipient = failing_recipient

    async def send_mail(self, mail):
        if mail.recipient == self.failing_recipient:
            raise ConnectionError(f"recipient={mail.recipient} was rejected")
        await super().send_mail(mail)


@pytest.fixture
async def player(session):
    """A player with one queued mail."""
    player = await create_player(session)
    await notify_users(session, [player], is_mailed=True)
    return player


async def test_mail_is_sent_once(session, clock, player):
    first_run_mails = await deliver_mail(session, clock)
    second_run_mails = await deliver_mail(session, clock)

    assert [mail.recipient for mail in first_run_mails] == [player.email]
    assert second_run_mails == []


async def test_failed_mail_is_retried_after_delay(session, clock, player):
    await deliver_due_mail(session, FailingMailer(player.email), clock)

    assert await deliver_mail(session, clock) == []
    clock.advance(seconds=15)
    assert len(await deliver_mail(session, clock)) == 1


async def test_failed_mail_does_not_block_later_mail(session, clock, player):
    other_player = await create_player(session)
    await notify_users(session, [other_player], is_mailed=True)
    mailer = FailingMailer(player.email)

    await deliver_due_mail(session, mailer, clock)

    assert [mail.recipient for mail in mailer.sent_mails] == [other_player.email]


@pytest.mark.parametrize(
    ("attempt_count", "expected_seconds"), [(1, 15), (2, 30), (9, 3840), (1000, 3840)]
)
def test_retry_delay_doubles_up_to_limit(attempt_count, expected_seconds):
    assert get_retry_delay(attempt_count) == timedelta(seconds=expected_seconds)


async def test_code_is_sent_before_earlier_notifications(client, session, clock, player):
    await client.post("/auth/password-reset/code", json={"email": player.email})

    mails = await deliver_mail(session, clock)

    assert [mail.subject for mail in mails] == ["Reset your password", "You have a seat"]


async def test_expired_code_is_not_sent(client, session, clock, player):
    await client.post("/auth/password-reset/code", json={"email": player.email})
    clock.advance(minutes=15)

    mails = await deliver_mail(session, clock)

    assert [mail.subject for mail in mails] == ["You have a seat"]


async def test_concurrent_workers_send_each_mail_once(session, clock, database_url):
    players = await create_players(session, 20)
    await notify_users(session, players, is_mailed=True)
    mailer = FakeMailer()

    async def run_worker():
        async with open_session(database_url) as worker_session:
            await deliver_due_mail(worker_session, mailer, clock)

    await asyncio.gather(run_worker(), run_worker(), run_worker())

    recipients = sorted(mail.recipient for mail in mailer.sent_mails)
    assert recipients == sorted(player.email for player in players)


async def test_markup_in_subject_and_body_stays_text(session, clock):
    markup = "<script>alert(1)</script>"
    player = await create_player(session)
    await notify_users(session, [player], title=markup, body=markup, is_mailed=True)

    [mail] = await deliver_mail(session, clock)

    assert "<script>" not in mail.html
    assert "&lt;script&gt;alert(1)" in mail.html
    assert mail.text.count(markup) == 2
