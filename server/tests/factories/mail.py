import re

from dev.fake_mailer import FakeMailer
from turnout.mail.delivery import deliver_due_mail


async def deliver_mail(session, clock):
    """Run the worker's delivery job and return the mails that it sent."""
    mailer = FakeMailer()
    await deliver_due_mail(session, mailer, clock)
    return mailer.sent_mails


async def receive_code(session, clock):
    """Return the code in the latest mail."""
    mails = await deliver_mail(session, clock)
    return re.search(r"^\d{6}$", mails[-1].text, re.MULTILINE)[0]


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"
