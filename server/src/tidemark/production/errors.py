from http import HTTPStatus

from tidemark.core.errors import DomainError


class InvalidProductionRangeError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalidProductionRange"
