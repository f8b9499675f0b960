from http import HTTPStatus

from tidemark.core.errors import DomainError


class DefaultPayerRequiredError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "defaultPayerRequired"
