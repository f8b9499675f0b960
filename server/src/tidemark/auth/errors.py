from http import HTTPStatus

from tidemark.core.errors import DomainError


class UnauthenticatedError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthenticated"


class SessionExpiredError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "sessionExpired"


class DeviceRevokedError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "deviceRevoked"


class ForbiddenError(DomainError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"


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
