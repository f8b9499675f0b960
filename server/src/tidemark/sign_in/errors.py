from http import HTTPStatus

from tidemark.core.errors import DomainError


class UnknownAccountError(DomainError):
    status = HTTPStatus.NOT_FOUND
    code = "unknownAccount"


class IncorrectCodeError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "incorrectCode"


class ExpiredCodeError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "expiredCode"


class MailUnavailableError(DomainError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "mailUnavailable"


class InvalidIdentityTokenError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalidIdentityToken"


class UnverifiedEmailError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unverifiedEmail"


class IdentityMismatchError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "identityMismatch"


class IdentityProviderNotConfiguredError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "identityProviderNotConfigured"


class IdentityProviderUnavailableError(DomainError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "identityProviderUnavailable"


class RateLimitedError(DomainError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rateLimited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Too many sign-in requests; {retry_after_seconds=}")
        self.headers = {"Retry-After": str(retry_after_seconds)}
