from http import HTTPStatus

from tidemark.core.errors import DomainError


class DrugNameInUseError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "drugNameInUse"
