from http import HTTPStatus

from tidemark.core.errors import DomainError


class ConsiderationsChangedError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "considerationsChanged"


class MedicationUndecidedError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "medicationUndecided"


class DobChangedError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "dobChanged"


class TooManyConsiderationEditsError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "tooManyConsiderationEdits"
