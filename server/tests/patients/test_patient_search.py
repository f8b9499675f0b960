import pytest

from tests.support.responses import list_invalid_fields
from tidemark.patients import search

NAME = "José O'Brien-Sørensen"


def search_patients(user, text="", cursor=None):
    return user.post("/patients/search", {"text": text, "cursor": cursor}).raise_for_status().json()


def search_names(user, text):
    return [patient["name"] for patient in search_patients(user, text)["items"]]


@pytest.fixture(autouse=True)
def patient(practice):
    practice.create_patient(name="Maya Torres", dob="2018-06-02", phone="212 867 5309")
    return practice.create_patient(name=NAME, dob="2019-03-04", phone="(415) 555-0142")


@pytest.mark.parametrize("text", ["JOSE", " jos ", "sorensen, josé", "obrien", "o\u2019brien", "brien", NAME])
def test_name_matches_in_any_case_accents_or_order(provider, text):
    assert search_names(provider, text) == [NAME]


@pytest.mark.parametrize(
    "text", ["3/4/2019", "03-04-2019", "03042019", "2019-03-04", "March 4, 2019", "3/4/19", "jose 3/4"]
)
def test_date_of_birth_matches_in_any_spelling(provider, text):
    assert search_names(provider, text) == [NAME]


@pytest.mark.parametrize("text", ["4155550142", "415.555.0142", "+1 (415) 555-0142", "555-0142", "0142"])
def test_phone_matches_with_any_separators(provider, text):
    assert search_names(provider, text) == [NAME]


@pytest.mark.parametrize("text", ["jose torres", "4/3/2019", "%ose", "_ose"])
def test_every_term_must_start_a_token(provider, text):
    assert search_names(provider, text) == []


def test_renamed_patient_matches_only_the_new_name(provider, patient):
    provider.patch(f"/patients/{patient['id']}", {"name": "José Vega"})

    assert (search_names(provider, "vega"), search_names(provider, "obrien")) == (["José Vega"], [])


def test_repeated_create_is_listed_once(provider, patient):
    provider.post("/patients", patient).raise_for_status()

    assert search_names(provider, "jose") == [NAME]


def test_search_omits_another_organization(other_practice):
    assert search_names(other_practice.provider, "jose") == []


def test_pages_split_equal_names_without_loss(practice, provider, monkeypatch):
    monkeypatch.setattr(search, "PAGE_SIZE", 2)
    practice.create_patient(name="Maya Torres")

    first_page = search_patients(provider)
    last_page = search_patients(provider, cursor=first_page["nextCursor"])

    patient_ids = [patient["id"] for patient in first_page["items"] + last_page["items"]]
    assert (len(patient_ids), len(set(patient_ids)), last_page["nextCursor"]) == (3, 3, None)


def test_matches_of_one_word_are_paged_by_name(practice, provider, monkeypatch):
    monkeypatch.setattr(search, "PAGE_SIZE", 2)
    practice.create_patient(name="Tom Toledo")
    practice.create_patient(name="Ana Tovar")

    first_page = search_patients(provider, "to")
    last_page = search_patients(provider, "to", cursor=first_page["nextCursor"])

    names = [patient["name"] for patient in first_page["items"] + last_page["items"]]
    assert names == ["Ana Tovar", "Maya Torres", "Tom Toledo"]


def test_more_than_ten_terms_are_refused(provider):
    assert list_invalid_fields(provider.post("/patients/search", {"text": "a b c d e f g h i j k"})) == [
        "text"
    ]


@pytest.mark.parametrize(
    ("name", "dob", "expected_count"),
    [
        ("jose obrien sorensen", "2019-03-04", 1),
        ("O'Brien-Sørensen, José", "2019-03-04", 1),
        ("Ana O'Brien-Sørensen", "2019-03-04", 0),
        (NAME, "2019-04-03", 0),
    ],
)
def test_duplicate_has_the_same_name_and_date_of_birth(provider, name, dob, expected_count):
    assert len(provider.post("/patients/duplicates", {"name": name, "dob": dob}).json()) == expected_count
