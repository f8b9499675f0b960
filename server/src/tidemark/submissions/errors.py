from http import HTTPStatus

from tidemark.core.errors import DomainError


class ChartIncompleteError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "chartIncomplete"


class WarningsNotAcknowledgedError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "warningsNotAcknowledged"
