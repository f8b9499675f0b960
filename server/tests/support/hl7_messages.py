"""Builds HL7 messages and sends them as a monitor does."""

import socket

from tests.support.live_server import TIMEOUT_SECONDS

HR = "147842"
PULSE = "149530"
SBP = "150021"
DBP = "150022"
SPO2 = "150456"
ETCO2 = "151708"
RR = "151562"
TEMP = "150344"
PATIENT_NAME = "TORRES^MAYA"


def build_observation(code, value, unit="", time="", flags="", status="F", value_type="NM"):
    return f"OBX|1|{value_type}|{code}^Label|1.1.1.1|{value}|{unit}||{flags}|||{status}|||{time}"


def build_cuff_pair(systolic, diastolic, **fields):
    return [build_observation(SBP, systolic, **fields), build_observation(DBP, diastolic, **fields)]


def build_message(
    *segments, sent_at="20250110100100", observed_at="", message_type="ORU^R01", service="VITALS"
):
    header = [
        rf"MSH|^~\&|Monitor||||{sent_at}||{message_type}|MESSAGE7|P|2.6",
        f"PID|||48213||{PATIENT_NAME}",
        f"OBR|1|||{service}|||{observed_at}",
    ]
    return "".join(f"{segment}\r" for segment in [*header, *segments]).encode()


def build_frame(payload):
    return b"\x0b" + payload + b"\x1c\r"


def get_msa_segment(acknowledgment):
    return acknowledgment.decode("latin-1").split("\r")[1]


def send_messages(port, *payloads):
    """Send each payload on one loopback connection, and return the MSA segment of each acknowledgment."""
    segments = []
    with socket.create_connection(("127.0.0.1", port), TIMEOUT_SECONDS) as connection:
        for payload in payloads:
            connection.sendall(build_frame(payload))
            segments.append(get_msa_segment(_receive_frame(connection)))
    return segments


def _receive_frame(connection):
    frame = b""
    while not frame.endswith(b"\x1c\r"):
        if not (data := connection.recv(4096)):
            raise ConnectionError("The kit closed the connection")
        frame += data
    return frame
