import re
from email.message import EmailMessage

from tidemark.adapters.mailer import MailDeliveryError


class FakeMailer:
    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []
        self.is_failing = False

    async def send_message(self, message: EmailMessage) -> None:
        if self.is_failing:
            raise MailDeliveryError("FakeMailer.is_failing is True")
        self.messages.append(message)

    def find_sign_in_code(self, email: str) -> str | None:
        """Return the newest code that was sent to `email`."""
        for message in reversed(self.messages):
            if message["To"] == email and (code := extract_sign_in_code(message)):
                return code
        return None


class ConsoleMailer(FakeMailer):
    """Also prints each sign-in code."""

    async def send_message(self, message: EmailMessage) -> None:
        await super().send_message(message)
        if code := extract_sign_in_code(message):
            print(f"Sign-in code for {message['To']}: {code}", flush=True)


def extract_sign_in_code(message: EmailMessage) -> str | None:
    match = re.search(r"code is (\d{6})", message.as_string())
    return match[1] if match else None
