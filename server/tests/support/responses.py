import pytest
from starlette.websockets import WebSocketDisconnect


def get_problem(response):
    """Return the status and error code of a problem details response."""
    return response.status_code, response.json().get("code")


def list_invalid_fields(response):
    return [error["field"] for error in response.json()["errors"]]


def list_rejection_codes(batch_result):
    return [rejection["code"] for rejection in batch_result["rejections"]]


def receive_close_frame(socket):
    """Return the code and reason of the next frame, which must close the socket."""
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code, disconnect.value.reason
