from collections.abc import Mapping
from http import HTTPStatus
from typing import ClassVar


class DomainError(Exception):
    """A refusal that the API reports as problem details.

    Clients map `code` to their own text. The message is for programmers and holds no patient data.
    """

    status: ClassVar[HTTPStatus]
    code: ClassVar[str]
    headers: Mapping[str, str] | None = None


class NotFoundError(DomainError):
    status = HTTPStatus.NOT_FOUND
    code = "notFound"

    def __init__(self, resource_name: str, record_id: object) -> None:
        super().__init__(f"{resource_name} with id={record_id} does not exist")


class InvalidRequestError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalidRequest"


class VersionConflictError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "versionConflict"

    def __init__(self, expected_version: int, current_version: int) -> None:
        super().__init__(f"{expected_version=} does not match {current_version=}")
