from http import HTTPStatus

from tidemark.core.errors import DomainError


class UnsupportedFileTypeError(DomainError):
    status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "unsupportedFileType"


class FileTooLargeError(DomainError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "requestTooLarge"


class FilePatientMismatchError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "filePatientMismatch"


class FileSignedError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "fileSigned"
