import pytest

from tests.support.concurrency import run_concurrently
from tests.support.practice import generate_id
from tests.support.responses import get_problem
from tests.support.sign_in import request_code, verify_code


@pytest.fixture
def invitee():
    user_id = generate_id()
    return {"id": user_id, "email": f"{user_id}@example.com", "displayName": "Zoë O'Brien", "role": "admin"}


def list_recipients(mailer):
    return [message["To"] for message in mailer.messages]


def test_invitation_names_the_inviter_and_the_practice(provider, mailer, invitee):
    provider.post("/staff", invitee)

    assert "Dr. Ana Reyes added you to Test Anesthesia" in mailer.messages[0].get_content()


def test_invited_user_can_sign_in_with_their_role(client, provider, mailer, invitee):
    email = invitee["email"]
    provider.post("/staff", invitee | {"email": f" {email.upper()} "})
    request_code(client, email)

    response = verify_code(client, email, mailer.find_sign_in_code(email))

    assert response.json()["user"]["role"] == "admin"


def test_staff_list_shows_who_has_signed_in(provider, invitee):
    provider.post("/staff", invitee)

    staff = {member["displayName"]: member["hasSignedIn"] for member in provider.get("/staff").json()}

    assert staff == {"Dr. Ana Reyes": True, "Zoë O'Brien": False}


def test_repeated_create_sends_one_invitation(provider, mailer, invitee):
    responses = run_concurrently(*[lambda: provider.post("/staff", invitee)] * 3)

    assert ([response.status_code for response in responses], len(mailer.messages)) == ([201, 201, 201], 1)


def test_mail_failure_keeps_the_user_as_not_invited(provider, mailer, invitee):
    mailer.is_failing = True

    provider.post("/staff", invitee).raise_for_status()

    member = provider.get("/staff").json()[-1]
    assert (member["displayName"], member["invitedAt"]) == ("Zoë O'Brien", None)


def test_invitation_can_be_resent(provider, mailer, invitee):
    provider.post("/staff", invitee)

    provider.post(f"/staff/{invitee['id']}/invitation")

    assert list_recipients(mailer) == [invitee["email"]] * 2


def test_failed_resend_is_reported(provider, mailer, invitee):
    provider.post("/staff", invitee)
    mailer.is_failing = True

    response = provider.post(f"/staff/{invitee['id']}/invitation")

    assert get_problem(response) == (503, "invitationNotSent")


def test_deactivated_user_gets_no_invitation(provider, invitee):
    provider.post("/staff", invitee)
    provider.patch(f"/staff/{invitee['id']}", {"isActive": False})

    response = provider.post(f"/staff/{invitee['id']}/invitation")

    assert get_problem(response) == (409, "userInactive")


def test_email_of_another_practices_user_is_refused(provider, other_practice, invitee):
    response = provider.post("/staff", invitee | {"email": other_practice.provider.email})

    assert get_problem(response) == (409, "emailInUse")


def test_id_of_another_practices_user_is_not_found(provider, other_practice, invitee):
    response = provider.post("/staff", invitee | {"id": other_practice.provider.id})

    assert get_problem(response) == (404, "notFound")


def test_corrected_email_gets_a_new_invitation(provider, mailer, invitee):
    corrected_email = f"corrected.{invitee['email']}"
    provider.post("/staff", invitee)

    provider.patch(f"/staff/{invitee['id']}", {"email": corrected_email})

    assert list_recipients(mailer) == [invitee["email"], corrected_email]


def test_corrected_email_invalidates_the_code_of_the_mistyped_one(client, provider, mailer, invitee):
    corrected_email = f"corrected.{invitee['email']}"
    provider.post("/staff", invitee)
    request_code(client, invitee["email"]).raise_for_status()
    provider.patch(f"/staff/{invitee['id']}", {"email": corrected_email}).raise_for_status()

    response = verify_code(client, corrected_email, mailer.find_sign_in_code(invitee["email"]))

    assert response.status_code == 401


def test_email_cannot_be_corrected_to_one_in_use(provider, invitee):
    provider.post("/staff", invitee)

    response = provider.patch(f"/staff/{invitee['id']}", {"email": provider.email})

    assert get_problem(response) == (409, "emailInUse")


def test_email_is_fixed_after_the_first_sign_in(practice, provider, invitee):
    response = practice.add_user("admin").patch(f"/staff/{provider.id}", {"email": invitee["email"]})

    assert get_problem(response) == (409, "emailLocked")


def test_invited_admin_does_not_replace_the_last_manager(provider, invitee):
    provider.post("/staff", invitee)

    response = provider.patch(f"/staff/{provider.id}", {"isActive": False})

    assert get_problem(response) == (409, "lastManager")
