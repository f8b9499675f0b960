from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from fastapi.security.utils import get_authorization_scheme_param

from tidemark.auth.sessions import load_session
from tidemark.core.context import get_context


class UploadRoute(APIRoute):
    """Checks the session before the body is read. FastAPI runs dependencies only after it."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_authenticated_request(request: Request) -> Response:
            context = await get_context(request)
            _, session_token = get_authorization_scheme_param(request.headers.get("Authorization"))
            # A separate transaction, so that a slow upload holds no database connection.
            await context.run_request_transaction(
                lambda db: load_session(db, context.settings, session_token)
            )
            return await handle_request(request)

        return handle_authenticated_request
