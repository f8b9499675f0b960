import pytest

from tests.support.rates import get_payer_id, set_rate


def list_bands(response):
    return [(band["minAge"], band["maxAge"]) for band in response.raise_for_status().json()["ageBands"]]


def list_amounts(response):
    return [(rate["minAge"], rate["amountCents"]) for rate in response.raise_for_status().json()["rates"]]


@pytest.fixture
def provider(practice):
    """The provider of a practice whose self-pay rates are $12.50 under 13 and $14.00 from 13."""
    set_rate(practice, 1250, min_age=0)
    set_rate(practice, 1400, min_age=13)
    return practice.provider


def test_new_practice_has_two_age_bands(practice):
    assert list_bands(practice.provider.get("/rates")) == [(0, 12), (13, None)]


def test_new_practice_has_no_rates(provider, other_practice):
    assert list_amounts(other_practice.provider.get("/rates")) == []


def test_rate_without_a_band_replaces_every_band(practice, provider):
    set_rate(practice, 900)

    assert list_amounts(provider.get("/rates")) == [(0, 900), (13, 900)]


def test_null_rate_removes_it(practice, provider):
    set_rate(practice, None, min_age=0)

    assert list_amounts(provider.get("/rates")) == [(13, 1400)]


def test_rate_for_an_unknown_band_is_refused(practice, provider):
    body = {"payerId": get_payer_id(practice, "Self-pay"), "minAge": 7, "rate": None}

    assert provider.put("/rates", body).json()["code"] == "ageBandChanged"


def test_added_band_splits_the_band_that_contains_it(provider):
    assert list_bands(provider.post("/rates/age-bands", {"minAge": 6})) == [(0, 5), (6, 12), (13, None)]


def test_added_band_copies_the_rates_of_the_split_band(provider):
    response = provider.post("/rates/age-bands", {"minAge": 65})

    assert list_amounts(response) == [(0, 1250), (13, 1400), (65, 1400)]


def test_ninth_band_is_refused(provider):
    for min_age in range(1, 7):
        provider.post("/rates/age-bands", {"minAge": min_age}).raise_for_status()

    assert provider.post("/rates/age-bands", {"minAge": 65}).json()["code"] == "tooManyAgeBands"


@pytest.mark.parametrize("request_count", [1, 2])
def test_moved_band_keeps_its_rates(provider, request_count):
    for _ in range(request_count):
        response = provider.patch("/rates/age-bands", {"minAge": 13, "newMinAge": 10})

    assert list_amounts(response) == [(0, 1250), (10, 1400)]


@pytest.mark.parametrize(("min_age", "new_min_age"), [(13, 18), (13, 19), (7, 8)])
def test_move_past_another_band_or_of_an_unknown_band_is_refused(provider, min_age, new_min_age):
    provider.post("/rates/age-bands", {"minAge": 18})

    response = provider.patch("/rates/age-bands", {"minAge": min_age, "newMinAge": new_min_age})

    assert response.json()["code"] == "ageBandChanged"


def test_removed_band_joins_the_band_below(provider):
    assert list_bands(provider.delete("/rates/age-bands?minAge=13")) == [(0, None)]


def test_first_band_cannot_be_removed(provider):
    assert provider.delete("/rates/age-bands?minAge=0").status_code == 422


def test_band_changes_leave_the_rates_of_another_practice(provider, other_practice):
    other_practice.provider.patch("/rates/age-bands", {"minAge": 13, "newMinAge": 10}).raise_for_status()
    other_practice.provider.delete("/rates/age-bands?minAge=13").raise_for_status()

    assert list_amounts(provider.get("/rates")) == [(0, 1250), (13, 1400)]
