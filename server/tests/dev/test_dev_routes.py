import pytest


def test_sign_in_code_route_returns_a_code_that_signs_in(client, provider):
    client.post("/auth/email/start", json={"email": provider.email})

    code = client.get("/dev/sign-in-code", params={"email": provider.email}).json()["code"]

    credentials = {"email": provider.email, "code": code, "deviceName": "Test phone"}
    assert client.post("/auth/email/verify", json=credentials).status_code == 200


def test_sign_in_code_is_not_found_before_it_is_sent(client, provider):
    assert client.get("/dev/sign-in-code", params={"email": provider.email}).status_code == 404


def test_sign_in_code_is_printed(client, provider, capsys):
    client.post("/auth/email/start", json={"email": provider.email})

    assert capsys.readouterr().out.startswith(f"Sign-in code for {provider.email}: ")


def test_new_practice_has_every_role(client):
    sign_ins = client.post("/dev/practices").json()

    assert {key: (item["user"]["displayName"], item["user"]["role"]) for key, item in sign_ins.items()} == {
        "provider": ("Dr. Ana Reyes", "provider"),
        "secondProvider": ("Dr. Marcus Chen", "provider"),
        "anesAssistant": ("Jordan Lee", "anesAssistant"),
        "officeStaff": ("Priya Nair", "officeStaff"),
        "admin": ("Sam Whitfield", "admin"),
    }


def test_each_new_practice_is_a_separate_organization(client):
    org_ids = {client.post("/dev/practices").json()["admin"]["user"]["orgId"] for _ in range(2)}

    assert len(org_ids) == 2


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://localhost:8082", True), ("http://127.0.0.1:9", True), ("http://localhost.example.com", False)],
)
def test_cors_allows_only_local_origins(client, origin, is_allowed):
    response = client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed
