import email
import email.policy

import pytest
from aiosmtpd.controller import Controller

from dev.processes import find_free_port


class RecordingSmtpServer:
    def __init__(self):
        self.port = find_free_port()
        self.url = f"smtp://127.0.0.1:{self.port}"
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"

    async def has_messages(self):
        return bool(self.messages)


@pytest.fixture
def smtp_server():
    server = RecordingSmtpServer()
    controller = Controller(server, hostname="127.0.0.1", port=server.port)
    controller.start()
    yield server
    controller.stop()
