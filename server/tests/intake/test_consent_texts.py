from tests.support.responses import get_problem

EDIT = {"kind": "financial", "language": "es", "title": "Pagos", "body": "Acepto pagar.", "version": 1}


def list_edited_titles(practice):
    texts = practice.provider.get("/consent-texts").raise_for_status().json()
    return [text["title"] for text in texts if not text["isStarter"]]


def test_new_practice_has_starter_texts_in_both_languages(provider):
    assert [text["title"] for text in provider.get("/consent-texts").json()] == [
        "Anesthesia consent",
        "Financial agreement",
        "Privacy notice",
        "Consentimiento para la anestesia",
        "Acuerdo de pago",
        "Aviso de privacidad",
    ]


def test_edit_replaces_one_text(practice):
    practice.provider.put("/consent-texts", EDIT).raise_for_status()

    assert list_edited_titles(practice) == ["Pagos"]


def test_edit_does_not_reach_another_practice(practice, other_practice):
    practice.provider.put("/consent-texts", EDIT).raise_for_status()

    assert list_edited_titles(other_practice) == []


def test_edit_of_an_outdated_version_is_refused(provider):
    provider.put("/consent-texts", EDIT).raise_for_status()

    response = provider.put("/consent-texts", EDIT | {"body": "Otro texto."})

    assert get_problem(response) == (409, "versionConflict")


def test_blank_text_is_refused(provider):
    assert get_problem(provider.put("/consent-texts", EDIT | {"body": " \n"})) == (422, "invalidRequest")
