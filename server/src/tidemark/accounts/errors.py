from http import HTTPStatus

from tidemark.core.errors import DomainError


class EmailInUseError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "emailInUse"
