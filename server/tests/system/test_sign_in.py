import re

from tests.support.live_server import wait_until
from tests.system.services import run_tidemark

EMAIL = "ana@example.com"


def test_code_emailed_by_one_process_signs_in_at_another(
    production_environment, smtp_server, client, second_client
):
    options = ["--name", "Lakeside Anesthesia", "--email", EMAIL, "--display-name", "Dr. Ana Reyes"]
    run_tidemark(production_environment, "create-organization", *options)
    client.post("/auth/email/start", json={"email": EMAIL}).raise_for_status()
    [message] = wait_until(lambda: [item for item in smtp_server.handler.messages if item["To"] == EMAIL])
    [code] = re.findall(r"\d{6}", message.get_content())

    response = second_client.post(
        "/auth/email/verify", json={"email": EMAIL, "code": code, "deviceName": "Test phone"}
    )

    assert response.json()["user"]["displayName"] == "Dr. Ana Reyes"
