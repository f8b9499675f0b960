from http import HTTPStatus

from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tidemark.core.clock import get_current_time
from tidemark.core.problem_details import build_problem_response

MAX_BODY_BYTES = 1024 * 1024
# The app corrects its clock with this header; `Date` has only whole seconds.
SERVER_TIME_HEADER = "X-Server-Time"


class ResponseHeadersMiddleware:
    """Keeps every response out of caches, and reports the server's time."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers["Cache-Control"] = "no-store"
                headers["X-Content-Type-Options"] = "nosniff"
                headers[SERVER_TIME_HEADER] = get_current_time().isoformat(timespec="milliseconds")
            await send(message)

        await self._app(scope, receive, send_with_headers)


class BodyLimitMiddleware:
    """Applies Starlette's body limit, and replaces its plain-text 413 with problem details.

    A route overrides `MAX_BODY_BYTES` with its own `max_body_size` option.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_too_large = False

        async def send_unless_too_large(message: Message) -> None:
            nonlocal is_too_large
            if message["type"] == "http.response.start":
                is_too_large = message["status"] == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
            if not is_too_large:
                await send(message)

        await self._app(scope, receive, send_unless_too_large)
        if is_too_large:
            response = build_problem_response(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                "requestTooLarge",
                "The body exceeds the route's max_body_size",
            )
            await response(scope, receive, send)
