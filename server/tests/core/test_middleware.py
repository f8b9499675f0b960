from datetime import UTC, datetime

from fastapi import Request
from fastapi.testclient import TestClient

from tests.support.responses import get_problem
from tidemark.main import create_api

MEGABYTE = 1024 * 1024
OFFICE_JSON = b'{"name": "Maple Dental", "timezone": "UTC"}'


def post_office(user, content):
    return user.post("/offices", content=content, headers={"Content-Type": "application/json"})


def test_response_is_not_cacheable(provider):
    assert provider.get("/me").headers["Cache-Control"] == "no-store"


def test_response_reports_the_server_time(client, time_machine):
    time_machine.move_to(datetime(2025, 1, 10, 10, 0, 0, 250_000, UTC), tick=False)

    assert client.get("/health").headers["X-Server-Time"] == "2025-01-10T10:00:00.250+00:00"


def test_body_of_one_megabyte_is_accepted(provider):
    assert post_office(provider, OFFICE_JSON.ljust(MEGABYTE)).status_code == 201


def test_body_over_one_megabyte_is_refused(provider):
    assert get_problem(post_office(provider, OFFICE_JSON.ljust(MEGABYTE + 1))) == (413, "requestTooLarge")


def test_chunked_body_over_one_megabyte_is_refused(provider):
    assert get_problem(post_office(provider, iter([OFFICE_JSON, b" " * MEGABYTE]))) == (
        413,
        "requestTooLarge",
    )


def test_content_length_over_the_limit_is_refused_before_the_body_arrives(client):
    response = client.post("/auth/email/start", headers={"Content-Length": str(MEGABYTE + 1)})

    assert get_problem(response) == (413, "requestTooLarge")


def test_route_can_raise_the_body_limit():
    api = create_api()

    @api.post("/upload", max_body_size=2 * MEGABYTE)
    async def count_bytes(request: Request):
        return len(await request.body())

    assert TestClient(api).post("/upload", content=bytes(2_000_000)).json() == 2_000_000
