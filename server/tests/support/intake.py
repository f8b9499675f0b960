from tests.support.practice import generate_id

CONSENTS = [
    {"kind": "anesthesia", "title": "Anesthesia consent", "body": "I agree to anesthesia."},
    {"kind": "financial", "title": "Financial agreement", "body": "I agree to pay."},
    {"kind": "privacy", "title": "Privacy notice", "body": "I received this notice."},
]


def build_answers(patient, **fields):
    """Return a healthy patient's answers. `fields` are JSON fields to override."""
    return {
        "signer": {"name": "Elena Torres", "relationship": "mother"},
        "details": {"name": patient["name"], "dob": patient["dob"]},
        "conditions": [],
        "medications": [],
        "allergies": [],
    } | fields


def post_intake(practice, patient, **fields):
    defaults = {
        "id": generate_id(),
        "patientId": patient["id"],
        "timezone": "UTC",
        "answers": build_answers(patient),
        "consents": CONSENTS,
        "signature": [[{"x": 40, "y": 200}, {"x": 160, "y": 60}, {"x": 320, "y": 210}]],
    }
    return practice.provider.post("/intakes", defaults | fields)


def submit_intake(practice, patient, *, submitted_at=None, **answers):
    """Submit forms with `answers` as in `build_answers`, and return their id."""
    fields = {"submittedAt": submitted_at.isoformat()} if submitted_at else {}
    response = post_intake(practice, patient, answers=build_answers(patient, **answers), **fields)
    return response.raise_for_status().json()["id"]
