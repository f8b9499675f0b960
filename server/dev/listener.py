"""The development server's TCP socket."""

import socket
from ipaddress import ip_address

import click


def bind_listener(host: str, port: int) -> socket.socket:
    """Return a bound socket, which refuses connections until `listen` is called."""
    family = socket.AF_INET6 if ":" in host else socket.AF_INET
    listener = socket.socket(family, socket.SOCK_STREAM, socket.IPPROTO_TCP)
    listener.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
    try:
        listener.bind((host, port))
    except OSError as error:
        listener.close()
        raise click.ClickException(f"Cannot listen on HOST={host} PORT={port}: {error.strerror}") from error
    return listener


def get_listener_url(listener: socket.socket) -> str:
    """Return the URL at which this machine reaches `listener`."""
    host, port = listener.getsockname()[:2]
    is_wildcard = ip_address(host).is_unspecified
    if listener.family == socket.AF_INET6:
        return f"http://[{'::1' if is_wildcard else host}]:{port}"
    return f"http://{'127.0.0.1' if is_wildcard else host}:{port}"
