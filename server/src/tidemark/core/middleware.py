from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tidemark.core.clock import get_current_time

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
