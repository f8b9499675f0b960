"""Converts exceptions to RFC 9457 responses."""

import logging
from collections.abc import Sequence
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from tidemark.core.errors import DomainError, InvalidRequestError
from tidemark.core.schemas import ApiModel

logger = logging.getLogger(__name__)


class FieldError(ApiModel):
    field: str
    message: str


class ProblemDetails(ApiModel):
    type: str = "about:blank"
    title: str
    status: int
    code: str
    detail: str
    errors: list[FieldError]


def build_problem_response(
    status: HTTPStatus, code: str, detail: str, errors: Sequence[FieldError] = ()
) -> JSONResponse:
    problem = ProblemDetails(title=status.phrase, status=status, code=code, detail=detail, errors=errors)
    return JSONResponse(
        problem.model_dump(mode="json"),
        status_code=status,
        media_type="application/problem+json",
        headers={"WWW-Authenticate": "Bearer"} if status is HTTPStatus.UNAUTHORIZED else None,
    )


def add_exception_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
        response = build_problem_response(error.status, error.code, str(error))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        # Pydantic's `input` entry repeats the request, so only locations and messages are returned.
        field_errors = [
            FieldError(field=".".join(map(str, item["loc"][1:])), message=item["msg"])
            for item in error.errors()
        ]
        return build_problem_response(
            InvalidRequestError.status, InvalidRequestError.code, "Request validation failed", field_errors
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        response = build_problem_response(status, to_camel(status.name.lower()), error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    async def handle_database_error(_request: Request, error: OperationalError) -> JSONResponse:
        # The driver's message can quote a value, so only its error number is logged.
        logger.error("Database operation failed with errno=%s", error.orig.args[0] if error.orig else None)
        return build_problem_response(
            HTTPStatus.SERVICE_UNAVAILABLE, "serviceUnavailable", "The database is unavailable"
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        response = build_problem_response(
            HTTPStatus.INTERNAL_SERVER_ERROR, "serverError", "Unhandled exception"
        )
        # This handler runs outside `ResponseHeadersMiddleware`.
        response.headers["Cache-Control"] = "no-store"
        return response
