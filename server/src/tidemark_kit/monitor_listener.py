"""The TCP server to which the monitor connects."""

import asyncio
import logging
import socket
from contextlib import closing
from ipaddress import IPv4Address, IPv6Address, ip_address
from typing import NamedTuple

from tidemark_kit.clock import get_uptime
from tidemark_kit.errors import KitError
from tidemark_kit.mllp import FrameReader, encode_frame
from tidemark_kit.receiver import MessageReceiver

READ_SIZE_BYTES = 65536

IpAddress = IPv4Address | IPv6Address

logger = logging.getLogger(__name__)


class ListenerConfig(NamedTuple):
    listen_address: IpAddress
    listen_port: int
    monitor_address: IpAddress


async def start_monitor_listener(config: ListenerConfig, receiver: MessageReceiver) -> asyncio.Server:
    async def handle_connection(reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        with closing(writer):
            peer_address = ip_address(writer.get_extra_info("peername")[0])
            if peer_address == config.monitor_address:
                await _serve_monitor(reader, writer, receiver)
            else:
                logger.warning("Refused a connection from %s, which is not --monitor-address", peer_address)

    try:
        server = await asyncio.start_server(handle_connection, str(config.listen_address), config.listen_port)
    except OSError as error:
        raise KitError(
            f"Cannot listen on {config.listen_address} port {config.listen_port}: {error}"
        ) from error
    logger.info("Listening on %s port %d for the monitor at %s", *config)
    return server


async def _serve_monitor(
    reader: asyncio.StreamReader, writer: asyncio.StreamWriter, receiver: MessageReceiver
) -> None:
    logger.info("The monitor connected")
    frame_reader = FrameReader()
    try:
        # A monitor that loses power never closes its connection.
        writer.get_extra_info("socket").setsockopt(socket.SOL_SOCKET, socket.SO_KEEPALIVE, 1)
        while data := await reader.read(READ_SIZE_BYTES):
            receipt_uptime = get_uptime()
            for payload in frame_reader.read_payloads(data):
                writer.write(encode_frame(receiver.receive_message(payload, receipt_uptime)))
            await writer.drain()
        logger.info("The monitor disconnected")
    except OSError as error:
        logger.warning("The connection to the monitor was lost: %s", error)
    except asyncio.CancelledError:
        # Python 3.11 logs a traceback for a connection handler that ends as cancelled.
        logger.info("Closing the connection to the monitor")
    frame_reader.discard_incomplete_frame()
