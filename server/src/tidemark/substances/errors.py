from http import HTTPStatus

from tidemark.core.errors import DomainError


class WitnessIsRecorderError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "witnessIsRecorder"


class DrugNotControlledError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "drugNotControlled"
