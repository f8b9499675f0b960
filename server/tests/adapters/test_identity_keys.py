import asyncio
import json
from datetime import timedelta
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from dev.fakes.identity_keys import get_signing_key
from tidemark.adapters.identity_keys import HttpIdentityKeys, IdentityProvider, KeyFetchError


def build_key_set(*key_ids):
    public_key = get_signing_key(IdentityProvider.APPLE).as_dict(private=False)
    return json.dumps({"keys": [public_key | {"kid": key_id} for key_id in key_ids]})


class KeySetHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_count += 1
        self.send_response(self.server.status)
        self.end_headers()
        self.wfile.write(self.server.body.encode())


@pytest.fixture
def key_server():
    with HTTPServer(("127.0.0.1", 0), KeySetHandler) as server:
        server.request_count, server.status, server.body = 0, 200, build_key_set("first")
        Thread(target=server.serve_forever, args=(0.01,)).start()
        yield server
        server.shutdown()


@pytest.fixture
def find_key(key_server, monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    keys = HttpIdentityKeys({IdentityProvider.APPLE: f"http://127.0.0.1:{key_server.server_port}/keys"})
    return lambda key_id: asyncio.run(keys.find_key(IdentityProvider.APPLE, key_id))


def test_known_key_is_served_from_the_cache(find_key, key_server, clock):
    find_key("first")
    clock.shift(timedelta(hours=1))

    assert (find_key("first").kid, key_server.request_count) == ("first", 1)


def test_unknown_key_id_refreshes_the_cache(find_key, key_server, clock):
    find_key("first")
    key_server.body = build_key_set("first", "second")
    clock.shift(timedelta(seconds=11))

    assert find_key("second").kid == "second"


def test_consecutive_unknown_key_ids_cause_one_request(find_key, key_server, time_machine):
    time_machine.move_to(1_700_000_000, tick=False)

    assert (find_key("second"), find_key("third"), key_server.request_count) == (None, None, 1)


def test_withdrawn_key_expires_from_the_cache(find_key, key_server, clock):
    find_key("first")
    key_server.body = build_key_set("second")
    clock.shift(timedelta(hours=7))

    assert find_key("first") is None


@pytest.mark.parametrize(("status", "body"), [(500, ""), (200, "<html>"), (200, "{}"), (200, '{"keys": []}')])
def test_response_without_keys_is_a_fetch_error(find_key, key_server, status, body):
    key_server.status, key_server.body = status, body

    with pytest.raises(KeyFetchError):
        find_key("first")
