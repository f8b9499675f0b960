from http import HTTPStatus

from tidemark.core.errors import DomainError


class KitInUseError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "inUse"
