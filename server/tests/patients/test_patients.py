import json

import pytest

from tests.support.responses import list_invalid_fields


@pytest.mark.parametrize("name", ["Nguyễn <O'Brien> & Co", "𠮷田 花子", "Maya 100% \\ Torres"])
def test_name_is_stored_unchanged(practice, provider, name):
    patient = practice.create_patient(name=name)

    assert provider.get(f"/patients/{patient['id']}").json()["name"] == name


@pytest.mark.parametrize("name", ["  Maya   Torres ", "Maya\nTorres", "Maya\x00Torres"])
def test_whitespace_and_control_characters_in_a_name_become_one_space(practice, name):
    assert practice.create_patient(name=name)["name"] == "Maya Torres"


@pytest.mark.parametrize(("sex", "expected_sex"), [("F", "female"), (" Male ", "male")])
def test_sex_spelling_is_normalized(practice, sex, expected_sex):
    assert practice.create_patient(sex=sex)["sex"] == expected_sex


def test_weight_keeps_its_precision(practice, provider):
    patient = practice.create_patient(weightKg=123.45678)

    assert provider.get(f"/patients/{patient['id']}").json()["weightKg"] == 123.45678


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", " "),
        ("name", "\x1f"),
        pytest.param("name", "Maya \ud83d", id="name-lone surrogate"),
        ("dob", "2199-01-01"),
        ("dob", "2018-02-30"),
        ("weightKg", 0),
        ("weightKg", float("nan")),
        ("email", "maya"),
    ],
)
def test_invalid_field_is_refused(provider, field_name, value):
    content = json.dumps({"name": "Maya Torres", "dob": "2018-06-02", field_name: value})

    response = provider.post("/patients", content=content, headers={"Content-Type": "application/json"})

    assert list_invalid_fields(response) == [field_name]


@pytest.mark.parametrize(("dob", "expected_confirmation"), [("2018-06-02", True), ("2018-02-06", False)])
def test_only_a_changed_date_of_birth_loses_its_confirmation(practice, provider, dob, expected_confirmation):
    patient = practice.create_patient(dob="2018-06-02", dobConfirmed=True)

    response = provider.patch(f"/patients/{patient['id']}", {"dob": dob})

    assert response.json()["dobConfirmed"] is expected_confirmation
