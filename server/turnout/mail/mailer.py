"""The mailer interface and its SMTP implementation."""

import io
from dataclasses import dataclass
from typing import Protocol
from urllib.parse import unquote

from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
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


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        url = settings.smtp_url
        self.client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=url.host,
                MAIL_PORT=url.port or DEFAULT_PORTS_BY_SCHEME[url.scheme],
                MAIL_STARTTLS=url.scheme == "smtp+starttls",
                MAIL_SSL_TLS=url.scheme == "smtps",
                USE_CREDENTIALS=url.username is not None,
                MAIL_USERNAME=unquote(url.username or ""),
                MAIL_PASSWORD=unquote(url.password or ""),
                MAIL_FROM=settings.mail_from.email,
                MAIL_FROM_NAME=settings.mail_from.name,
            )
        )

    async def send_mail(self, mail: Mail) -> None:
        # A mail client shows the last alternative that it supports, so the HTML comes second.
        message = MessageSchema(
            recipients=[mail.recipient],
            subject=mail.subject,
            subtype=MessageType.plain,
            body=mail.text,
            multipart_subtype=MultipartSubtypeEnum.alternative,
            alternative_body=mail.html,
            attachments=[build_upload_file(mail.attachment)] if mail.attachment else [],
            headers={"Auto-Submitted": "auto-generated"},
        )
        await self.client.send_message(message)
