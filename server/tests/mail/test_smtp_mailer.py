import pytest

from tests.factories.accounts import create_player
from tests.mail.support import create_mailer, send_sample_mail
from turnout.mail.delivery import deliver_due_mail
from turnout.mail.outbox import Attachment, queue_attachment_mail

ATTACHMENT = Attachment("Zoë's standings.csv", "text/csv", "Name\r\nZoë\r\n".encode())


@pytest.fixture
async def message(session, clock, smtp_server):
    """A mail with an attachment, as the SMTP server received it."""
    player = await create_player(session, email="zoe@example.com")
    await queue_attachment_mail(
        session,
        player.id,
        clock.now,
        subject="Café night\r\nBcc: other@example.com",
        body="Here are the standings.",
        attachment=ATTACHMENT,
    )
    await deliver_due_mail(session, create_mailer(smtp_server.url), clock)
    [message] = smtp_server.messages
    return message


def test_message_has_sender_and_recipient(message):
    assert message["From"] == "Turnout <hello@example.com>"
    assert message["To"].addresses[0].addr_spec == "zoe@example.com"


def test_line_break_in_subject_adds_no_header(message):
    assert message["Subject"] == "Café night Bcc: other@example.com"
    assert message["Bcc"] is None


def test_message_has_text_html_and_attachment_parts(message):
    text, html, attachment = (part for part in message.walk() if not part.is_multipart())

    assert (text.get_content_type(), html.get_content_type()) == ("text/plain", "text/html")
    assert "Here are the standings." in text.get_content()
    assert attachment.get_filename() == ATTACHMENT.filename
    assert attachment.get_payload(decode=True) == ATTACHMENT.content


def test_containers_are_mixed_and_alternative_without_transfer_encoding(message):
    containers = [
        (part.get_content_subtype(), part["Content-Transfer-Encoding"])
        for part in message.walk()
        if part.is_multipart()
    ]

    assert containers == [("mixed", None), ("alternative", None)]


def test_message_id_has_sender_domain(message):
    assert message["Message-ID"].endswith("@example.com>")


@pytest.mark.parametrize(
    ("address", "expected_recipient"),
    [
        ("zoe@münchen.example.com", "zoe@xn--mnchen-3ya.example.com"),
        ("zoë@example.com", "zoë@example.com"),
    ],
)
async def test_internationalized_address_receives_mail(smtp_server, address, expected_recipient):
    await send_sample_mail(smtp_server.url, address)

    assert smtp_server.recipients == [expected_recipient]
