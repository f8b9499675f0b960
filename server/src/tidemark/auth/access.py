"""The dependencies that authenticate a request, check its role and scope its queries."""

from collections.abc import Callable
from typing import Annotated, Any, get_type_hints

from fastapi import APIRouter, Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from tidemark.accounts.models import Role
from tidemark.auth.errors import ForbiddenError, UnauthenticatedError
from tidemark.auth.sessions import Actor, authenticate_session
from tidemark.core.context import Context, UnscopedDatabase

# A request with this header does not reset the session's idle timeout.
BACKGROUND_HEADER = "X-Background-Request"

CLINICAL_ROLES = (Role.PROVIDER, Role.ANES_ASSISTANT)
MANAGER_ROLES = (Role.PROVIDER, Role.ADMIN)

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def authenticate_request(
    request: Request, credentials: BearerCredentials, db: UnscopedDatabase, context: Context
) -> Actor:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header has no bearer token")
    is_activity = BACKGROUND_HEADER not in request.headers
    return authenticate_session(db, context.settings, credentials.credentials, is_activity=is_activity)


Member = Annotated[Actor, Depends(authenticate_request)]


def check_role(actor: Actor, allowed_roles: tuple[Role, ...]) -> None:
    if actor.user.role not in allowed_roles:
        raise ForbiddenError(f"role={actor.user.role} is not one of: {', '.join(allowed_roles)}")


class RoleCheck:
    def __init__(self, *allowed_roles: Role) -> None:
        self.allowed_roles = allowed_roles

    async def __call__(self, actor: Member) -> Actor:
        check_role(actor, self.allowed_roles)
        return actor


Provider = Annotated[Actor, Depends(RoleCheck(Role.PROVIDER))]
Clinician = Annotated[Actor, Depends(RoleCheck(*CLINICAL_ROLES))]
Coordinator = Annotated[Actor, Depends(RoleCheck(Role.PROVIDER, Role.OFFICE_STAFF, Role.ADMIN))]
Manager = Annotated[Actor, Depends(RoleCheck(*MANAGER_ROLES))]

ROLE_ANNOTATIONS = (Member, Provider, Clinician, Coordinator, Manager)


async def get_scoped_session(_actor: Member, db: UnscopedDatabase) -> Session:
    """Return the request's session, which authentication has scoped to the actor's organization."""
    return db


Database = Annotated[Session, Depends(get_scoped_session)]


class ProtectedRouter(APIRouter):
    """A router that refuses, at import time, an endpoint with no role parameter."""

    def add_api_route(self, path: str, endpoint: Callable[..., Any], **options: Any) -> None:  # noqa: ANN401
        annotations = get_type_hints(endpoint, include_extras=True).values()
        if not any(annotation in ROLE_ANNOTATIONS for annotation in annotations):
            raise TypeError(f"endpoint={endpoint.__name__} has no parameter from ROLE_ANNOTATIONS")
        super().add_api_route(path, endpoint, **options)
