import asyncio
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal, Protocol

import aiosmtplib

# Below the app's 15-second request timeout, so that the app receives the failure.
SMTP_TIMEOUT_SECONDS = 10


class MailDeliveryError(Exception):
    """The mail server did not accept a message."""


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Send a message that has `To`, `Subject` and content, or raise `MailDeliveryError`."""


@dataclass(frozen=True)
class SmtpMailer:
    host: str
    port: int
    security: Literal["starttls", "tls", "none"]
    sender: str
    username: str | None = None
    password: str | None = field(default=None, repr=False)

    async def send_message(self, message: EmailMessage) -> None:
        message["From"] = self.sender
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        try:
            # aiosmtplib's own timeout applies to each command separately.
            async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    message,
                    hostname=self.host,
                    port=self.port,
                    username=self.username,
                    password=self.password,
                    use_tls=self.security == "tls",
                    start_tls=self.security == "starttls",
                    timeout=SMTP_TIMEOUT_SECONDS,
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The original error can name the recipient.
            raise MailDeliveryError(f"SMTP delivery failed with {type(error).__name__}") from None
