import email
import email.policy
import re
from contextlib import contextmanager

from aiosmtpd.controller import Controller


class FakeMailer:
    def __init__(self):
        self.reset_state()

    def reset_state(self):
        self.messages = []
        self.is_down = False

    async def send_message(self, message):
        if self.is_down:
            raise ConnectionRefusedError
        self.messages.append(message)

    def get_last_code(self):
        return re.search(r"^\d{6}$", self.messages[-1].body, re.MULTILINE)[0]


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's name)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(port):
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=port, server_hostname="localhost")
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
