import json
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from typing import NamedTuple

PAID_LINK = {
    "status": "succeeded",
    "payment_method_id": "pm_1",
    "payment_method_data": {"card": {"last4": "4242", "card_network": "Visa"}},
    "setup_future_usage": "off_session",
    "customer_acceptance": {"acceptance_type": "online"},
}


class RecordedRequest(NamedTuple):
    route: str
    api_key: str
    body: dict | None


class MockHandler(BaseHTTPRequestHandler):
    def handle_api_request(self):
        content = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        route = f"{self.command} {self.path}"
        request = RecordedRequest(route, self.headers["api-key"], json.loads(content or "null"))
        self.server.requests.append(request)
        status, body = self.server.build_response(request)
        # The client may have timed out.
        with suppress(ConnectionError):
            self.send_response(status)
            self.end_headers()
            self.wfile.write(json.dumps(body).encode())

    do_GET = do_POST = handle_api_request  # noqa: N815


class HyperswitchMock(ThreadingHTTPServer):
    """Records each request, and answers it with the status and body from `build_response`."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), MockHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requests = []
        self.set_response(404, {"error": {"code": "HE_02"}})

    def set_response(self, status, body):
        self.build_response = lambda _request: (status, body)


@contextmanager
def run_hyperswitch_mock():
    with HyperswitchMock() as server:
        Thread(target=server.serve_forever, args=(0.01,)).start()
        try:
            yield server
        finally:
            server.shutdown()
