class KitError(Exception):
    """An expected failure, which the command reports as one line."""


class ConnectionFailedError(KitError):
    """The server is unreachable or stopped responding. A retry can succeed."""


class TokenRejectedError(KitError):
    """The kit id or token is wrong or revoked. A retry cannot succeed."""


class MalformedRecordingError(KitError):
    def __init__(self, line_number: int, reason: str) -> None:
        super().__init__(f"Line {line_number}: {reason}")


class MalformedMessageError(KitError):
    """An HL7 message, or one observation in it, is unusable. The text holds no message content."""
