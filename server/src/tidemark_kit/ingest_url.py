from ipaddress import ip_address
from urllib.parse import quote, urlsplit

from websockets.exceptions import InvalidURI
from websockets.uri import parse_uri

from tidemark_kit.errors import KitError

SOCKET_SCHEMES = {"http": "ws", "https": "wss", "ws": "ws", "wss": "wss"}


def build_ingest_url(server_url: str, kit_id: str, *, allow_unencrypted: bool = False) -> str:
    try:
        parts = urlsplit(server_url.strip())
        path = f"{parts.path.rstrip('/')}/kits/{quote(kit_id.strip(), safe='')}/ingest"
        ingest_url = f"{SOCKET_SCHEMES[parts.scheme]}://{parts.netloc}{path}"
        is_encrypted = parse_uri(ingest_url).secure
    except (KeyError, ValueError, InvalidURI):
        raise KitError(f"The server URL {server_url!r} is not a valid https, wss, http or ws URL.") from None
    if not (is_encrypted or allow_unencrypted or is_loopback_url(ingest_url)):
        raise KitError(f"{server_url} is not encrypted. Use https, or pass --allow-unencrypted.")
    return ingest_url


def is_loopback_url(url: str) -> bool:
    host = urlsplit(url).hostname or ""
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return host == "localhost"
