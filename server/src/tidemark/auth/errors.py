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
