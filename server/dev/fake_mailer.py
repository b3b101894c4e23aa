import textwrap

from turnout.mail.mailer import Mail


class FakeMailer:
    """Prints each mail to the terminal and records it in `sent_mails`."""

    def __init__(self) -> None:
        self.sent_mails: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self.sent_mails.append(mail)
        attachment_note = f" with {mail.attachment.filename}" if mail.attachment else ""
        text = textwrap.indent(mail.text, "    ")
        print(f"Mail to {mail.recipient}{attachment_note}:\n{text}", flush=True)
