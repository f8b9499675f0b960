from http import HTTPStatus

from tidemark.core.errors import DomainError


class TemplateOwnerNotProviderError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "templateOwnerNotProvider"
