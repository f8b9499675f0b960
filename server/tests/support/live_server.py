import json
import time
from contextlib import contextmanager
from threading import Thread

import httpx
import uvicorn
from starlette.websockets import WebSocketDisconnect
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from dev.app import create_dev_adapters, create_dev_app
from dev.listener import bind_listener, get_listener_url
from dev.settings import create_dev_settings

TIMEOUT_SECONDS = 90


class LiveSocket:
    """A TCP WebSocket with the interface of a `TestClient` socket."""

    def __init__(self, connection):
        self.connection = connection

    def send_json(self, message):
        self.connection.send(json.dumps(message))

    def receive_json(self):
        try:
            return json.loads(self.connection.recv(TIMEOUT_SECONDS))
        except ConnectionClosed as error:
            raise WebSocketDisconnect(self.connection.close_code, self.connection.close_reason) from error


class LiveClient(httpx.Client):
    """Has the `app` and `websocket_connect` of a `TestClient`, so `Practice` and `KitClient` accept it."""

    def __init__(self, app, server_url):
        super().__init__(base_url=server_url, timeout=TIMEOUT_SECONDS, trust_env=False)
        self.app = app
        self.server_url = server_url

    @contextmanager
    def websocket_connect(self, path):
        url = f"ws{self.server_url.removeprefix('http')}{path}"
        with connect(url, proxy=None, compression=None, close_timeout=0) as connection:
            yield LiveSocket(connection)


@contextmanager
def run_live_server(database_url, file_directory, kit_configs=()):
    """Serve the development application with uvicorn on a free loopback port, and yield a client."""
    with bind_listener("127.0.0.1", 0) as listener:
        server_url = get_listener_url(listener)
        settings = create_dev_settings(database_url)
        app = create_dev_app(settings, create_dev_adapters(file_directory), server_url, kit_configs)
        server = uvicorn.Server(uvicorn.Config(app, log_config=None))
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            wait_until(lambda: server.started)
            with LiveClient(app, server_url) as client:
                yield client
        finally:
            server.should_exit = True
            thread.join()


def wait_until(condition):
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {TIMEOUT_SECONDS} seconds")
        time.sleep(0.05)
    return result
