"""An API client that delivers its requests as the app's outbox does, over a network that loses responses."""

from concurrent.futures import ThreadPoolExecutor
from threading import Event

import httpx

RESPONSE_LOSS_RATE = 0.3
RETRY_DELAY_SECONDS = 0.1


class Device:
    """Sends its queue in order on its own thread, and repeats each request until it is acknowledged."""

    def __init__(self, user, random):
        self.lost_response_count = 0
        self._user = user
        self._random = random
        self._executor = ThreadPoolExecutor(max_workers=1)
        self._deliveries = []
        self._is_closed = Event()

    def __enter__(self):
        return self

    def __exit__(self, *_exception):
        self._is_closed.set()
        self._executor.shutdown(cancel_futures=True)

    def enqueue_request(self, method, path, body):
        self._deliveries.append(self._executor.submit(self._deliver_request, method, path, body))

    def is_outbox_empty(self):
        """Raise the error of any request that the server refused."""
        results = [delivery.result() for delivery in self._deliveries if delivery.done()]
        return len(results) == len(self._deliveries)

    def _deliver_request(self, method, path, body):
        while not self._attempt_request(method, path, body):
            if self._is_closed.wait(RETRY_DELAY_SECONDS):
                return

    def _attempt_request(self, method, path, body):
        """Return whether an acknowledgment arrived."""
        try:
            response = self._user.send_request(method, path, body)
        except httpx.TransportError:
            return False
        if response.is_server_error:
            return False
        assert response.is_success, f"{method} {path} was refused: {response.text}"
        # The server has committed by now, so the next attempt is a duplicate.
        is_response_lost = self._random.random() < RESPONSE_LOSS_RATE
        self.lost_response_count += is_response_lost
        return not is_response_lost
