from http import HTTPStatus

from tidemark.core.errors import DomainError


class OfficeInUseError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "officeInUse"
