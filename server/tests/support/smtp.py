import email
import email.policy
from contextlib import contextmanager

from aiosmtpd.controller import Controller


class Mailbox:
    """An aiosmtpd handler. Each entry of recipient_errors refuses one delivery with that reply."""

    def __init__(self):
        self.messages = []
        self.recipient_errors = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if self.recipient_errors:
            return self.recipient_errors.pop(0)
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@contextmanager
def run_smtp_server(port):
    """Yields the Mailbox of a real SMTP server on the loopback port."""
    mailbox = Mailbox()
    controller = Controller(mailbox, hostname="127.0.0.1", port=port, ready_timeout=60)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
