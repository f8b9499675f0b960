from http import HTTPStatus

from tidemark.core.errors import DomainError, VersionConflictError


class ChartIncompleteError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "chartIncomplete"


class ConcurrentKitConnectError(DomainError):
    """Clients handle it as any other concurrent change: they review the chart again."""

    status = HTTPStatus.CONFLICT
    code = VersionConflictError.code


class WarningsNotAcknowledgedError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "warningsNotAcknowledged"
