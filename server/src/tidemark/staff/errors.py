from http import HTTPStatus

from tidemark.core.errors import DomainError


class SelfPromotionError(DomainError):
    status = HTTPStatus.FORBIDDEN
    code = "selfPromotion"


class LastManagerError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "lastManager"


class EmailLockedError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "emailLocked"


class UserInactiveError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "userInactive"


class InvitationNotSentError(DomainError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "invitationNotSent"
