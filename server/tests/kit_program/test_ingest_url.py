import pytest

from tidemark_kit.errors import KitError
from tidemark_kit.ingest_url import build_ingest_url


@pytest.mark.parametrize(
    ("server_url", "expected_url"),
    [
        ("https://example.com/api/", "wss://example.com/api/kits/k1/ingest"),
        ("wss://example.com", "wss://example.com/kits/k1/ingest"),
        ("http://localhost:8000", "ws://localhost:8000/kits/k1/ingest"),
        ("ws://[::1]:8000", "ws://[::1]:8000/kits/k1/ingest"),
    ],
)
def test_server_url_becomes_the_ingest_url(server_url, expected_url):
    assert build_ingest_url(server_url, "k1") == expected_url


def test_unencrypted_remote_url_is_refused():
    with pytest.raises(KitError, match="is not encrypted"):
        build_ingest_url("http://example.com", "k1")


def test_unencrypted_remote_url_can_be_allowed():
    ingest_url = build_ingest_url("http://example.com", "k1", allow_unencrypted=True)

    assert ingest_url == "ws://example.com/kits/k1/ingest"


@pytest.mark.parametrize(
    "server_url", ["example.com", "ftp://example.com", "https://", "https://example.com:x"]
)
def test_invalid_server_url_is_refused(server_url):
    with pytest.raises(KitError, match="is not a valid"):
        build_ingest_url(server_url, "k1")
