from http import HTTPStatus

from tidemark.core.errors import DomainError


class AgeBandChangedError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "ageBandChanged"


class TooManyAgeBandsError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "tooManyAgeBands"
