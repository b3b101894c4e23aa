import email
import email.policy

from aiosmtpd.controller import Controller

from dev.processes import find_free_port


class RecordingSmtpServer(Controller):
    def __init__(self, **options):
        super().__init__(handler=self, hostname="127.0.0.1", port=find_free_port(), **options)
        self.url = f"smtp://127.0.0.1:{self.port}"
        self.messages = []
        self.recipients = []

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception):
        self.stop()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.messages.append(message)
        self.recipients += envelope.rcpt_tos
        return "250 OK"

    async def has_messages(self):
        return bool(self.messages)
