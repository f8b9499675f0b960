from tests.support.practice import generate_id


def get_drug(user, name):
    return next(drug for drug in user.get("/drugs").json() if drug["name"] == name)


def save_drug(user, drug, **changes):
    return user.put(f"/drugs/{drug['id']}", drug | changes)


def test_new_practice_starts_with_the_default_drugs(provider):
    fentanyl = get_drug(provider, "Fentanyl")

    assert (fentanyl["doseUnits"], fentanyl["controlledSchedule"]) == (["mcg"], "II")


def test_default_drug_lists_the_allergy_terms_of_its_class(provider):
    assert "amoxicillin" in get_drug(provider, "Cefazolin")["allergyTerms"]


def test_edited_drug_replaces_the_default(provider):
    save_drug(provider, get_drug(provider, "Ketamine"), concentrationMgPerMl=50)

    assert get_drug(provider, "Ketamine")["concentrationMgPerMl"] == 50


def test_edited_drug_stays_within_its_practice(provider, other_practice):
    save_drug(provider, get_drug(provider, "Ketamine"), concentrationMgPerMl=50)

    assert get_drug(other_practice.provider, "Ketamine")["concentrationMgPerMl"] == 100


def test_added_drug_joins_the_list_with_sorted_presets(provider):
    save_drug(provider, {"id": generate_id(), "name": "Clindamycin", "dosePresets": [600, 300, 600]})

    assert get_drug(provider, "Clindamycin")["dosePresets"] == [300, 600]


def test_second_drug_with_the_same_name_is_refused(provider):
    response = save_drug(provider, {"id": generate_id(), "name": " PROPOFOL "})

    assert response.json()["code"] == "drugNameInUse"


def test_edit_of_an_outdated_version_is_refused(provider):
    ketamine = get_drug(provider, "Ketamine")
    save_drug(provider, ketamine, concentrationMgPerMl=50)

    response = save_drug(provider, ketamine, concentrationMgPerMl=10)

    assert response.json()["code"] == "versionConflict"


def test_repeated_edit_succeeds(provider):
    ketamine = get_drug(provider, "Ketamine")
    save_drug(provider, ketamine, concentrationMgPerMl=50)

    assert save_drug(provider, ketamine, concentrationMgPerMl=50).json()["version"] == 1


def test_cartridge_drug_without_a_concentration_is_refused(provider):
    response = save_drug(provider, get_drug(provider, "Lidocaine 2%"), concentrationMgPerMl=None)

    assert response.status_code == 422
