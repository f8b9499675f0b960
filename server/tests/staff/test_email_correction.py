from tests.support.practice import generate_id


def test_code_sent_to_a_mistyped_address_stops_working_once_it_is_corrected(practice, client, mailer):
    mistyped_email, correct_email = (f"{generate_id()}@example.com" for _ in range(2))
    member = practice.create_record("/staff", {"email": mistyped_email, "displayName": "Jo", "role": "admin"})
    client.post("/auth/email/start", json={"email": mistyped_email}).raise_for_status()
    code = mailer.find_sign_in_code(mistyped_email)
    practice.provider.patch(f"/staff/{member['id']}", {"email": correct_email}).raise_for_status()

    response = client.post(
        "/auth/email/verify", json={"email": correct_email, "code": code, "deviceName": "Phone"}
    )

    assert response.status_code == 401
