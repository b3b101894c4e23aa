"""The mailer interface and its SMTP implementation."""

import io
from dataclasses import dataclass
from email.message import Message
from email.utils import make_msgid
from typing import Protocol, cast
from urllib.parse import unquote

import aiosmtplib
from email_validator import validate_email
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from pydantic import NameEmail
from starlette.datastructures import Headers, UploadFile

from turnout.mail.outbox import Attachment
from turnout.settings import SmtpSettings

DEFAULT_PORTS_BY_SCHEME = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str
    attachment: Attachment | None


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None: ...


def build_upload_file(attachment: Attachment) -> UploadFile:
    return UploadFile(
        io.BytesIO(attachment.content),
        filename=attachment.filename,
        headers=Headers({"content-type": attachment.media_type}),
    )


def encode_address(address: str) -> str:
    """Convert an internationalized domain to ASCII, which needs no SMTPUTF8 support."""
    return validate_email(address, check_deliverability=False).ascii_email or address


def correct_multipart_headers(message: Message) -> None:
    # fastapi-mail uses multipart/related, whose attachments iOS Mail does not show.
    message.set_type("multipart/mixed")
    # It also labels the containers as base64, which RFC 2045 forbids.
    for part in message.walk():
        if part.is_multipart():
            del part["Content-Transfer-Encoding"]


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        url = settings.smtp_url
        self.config = ConnectionConfig(
            MAIL_SERVER=url.host,
            MAIL_PORT=url.port or DEFAULT_PORTS_BY_SCHEME[url.scheme],
            MAIL_STARTTLS=url.scheme == "smtp+starttls",
            MAIL_SSL_TLS=url.scheme == "smtps",
            MAIL_USERNAME=unquote(url.username or ""),
            MAIL_PASSWORD=unquote(url.password or ""),
            MAIL_FROM=settings.mail_from.email,
            MAIL_FROM_NAME=settings.mail_from.name,
        )

    async def build_message(self, mail: Mail, address: str) -> Message:
        # A mail client shows the last alternative that it supports, so the HTML comes second.
        schema = MessageSchema(
            recipients=[NameEmail(name="", email=address)],
            subject=mail.subject,
            subtype=MessageType.plain,
            body=mail.text,
            multipart_subtype=MultipartSubtypeEnum.alternative,
            alternative_body=mail.html,
            attachments=[build_upload_file(mail.attachment)] if mail.attachment else [],
            headers={"Auto-Submitted": "auto-generated"},
        )
        message = cast(Message, await FastMail(self.config).get_message(schema))
        # The default would reveal this machine's host name.
        sender_domain = self.config.MAIL_FROM.rpartition("@")[2]
        message.replace_header("Message-ID", make_msgid(domain=sender_domain))
        correct_multipart_headers(message)
        return message

    async def send_mail(self, mail: Mail) -> None:
        address = encode_address(mail.recipient)
        await aiosmtplib.send(
            await self.build_message(mail, address),
            recipients=[address],
            hostname=self.config.MAIL_SERVER,
            port=self.config.MAIL_PORT,
            start_tls=self.config.MAIL_STARTTLS,
            use_tls=self.config.MAIL_SSL_TLS,
            username=self.config.MAIL_USERNAME or None,
            password=self.config.MAIL_PASSWORD.get_secret_value(),
        )
