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


class ChartNotSentError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "chartNotSent"


class AddendumAlreadySignedError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "addendumAlreadySigned"


class LateEntriesChangedError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "lateEntriesChanged"
