import pytest


@pytest.fixture
def patient_id(practice):
    return practice.create_patient()["id"]
