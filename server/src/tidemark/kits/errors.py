from http import HTTPStatus

from tidemark.core.errors import DomainError


class KitInUseError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "inUse"


class ChartHasKitError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "chartHasKit"


class ReadingsSentError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "readingsSent"


class KitRevokedError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "kitRevoked"
