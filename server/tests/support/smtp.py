import email.policy
import re
from contextlib import contextmanager

from aiosmtpd.controller import Controller


class SmtpInbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  (aiosmtpd's hook name)
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"

    def get_last_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_content()).group()


@contextmanager
def run_smtp_server(port, **options):
    inbox = SmtpInbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=port, **options)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
