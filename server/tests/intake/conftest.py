import pytest


@pytest.fixture
def patient(practice):
    return practice.create_patient(allergies=["Latex"], dobConfirmed=True, phone="555-0100")
