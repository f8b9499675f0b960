import asyncio
from email import message_from_bytes
from email.message import EmailMessage

import pytest
from aiosmtpd.smtp import SMTP

from tidemark.adapters.mailer import MailDeliveryError, SmtpMailer


class RecordingHandler:
    def __init__(self, reply="250 OK"):
        self.reply = reply
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.reply


async def send_to_handler(handler, security="none"):
    message = EmailMessage()
    message["To"] = "ana@example.com"
    message["Subject"] = "Sign-in code"
    message.set_content("123456")
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0
    ) as server:
        host, port = server.sockets[0].getsockname()
        await SmtpMailer(host, port, security, sender="Tidemark <codes@example.com>").send_message(message)


@pytest.fixture
def envelope():
    handler = RecordingHandler()
    asyncio.run(send_to_handler(handler))
    return handler.envelopes[0]


def test_envelope_names_the_sender_and_recipient(envelope):
    assert (envelope.mail_from, envelope.rcpt_tos) == ("codes@example.com", ["ana@example.com"])


def test_content_is_delivered(envelope):
    assert message_from_bytes(envelope.content).get_payload() == "123456\r\n"


def test_message_id_uses_the_sender_domain(envelope):
    assert message_from_bytes(envelope.content)["Message-ID"].endswith("@example.com>")


def test_delivery_error_omits_the_recipient():
    handler = RecordingHandler(reply="550 No mailbox for ana@example.com")

    with pytest.raises(MailDeliveryError, match=r"^SMTP delivery failed with SMTPDataError$"):
        asyncio.run(send_to_handler(handler))


def test_starttls_does_not_fall_back_to_plain_text():
    with pytest.raises(MailDeliveryError):
        asyncio.run(send_to_handler(RecordingHandler(), security="starttls"))
