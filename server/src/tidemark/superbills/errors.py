from http import HTTPStatus

from tidemark.core.errors import DomainError


class SuperbillCaseCancelledError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "superbillCaseCancelled"


class SuperbillTimeMissingError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "superbillTimeMissing"


class SuperbillRateMissingError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "superbillRateMissing"
