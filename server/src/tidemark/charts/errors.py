from http import HTTPStatus

from tidemark.core.errors import DomainError


class PatientMismatchError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "patientMismatch"


class ChartSentError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "chartSent"


class EndBeforeStartError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "endBeforeStart"


class CaseTooLongError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "caseTooLong"
