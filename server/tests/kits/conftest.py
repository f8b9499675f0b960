import pytest

from tests.support.chart_client import ChartClient


@pytest.fixture
def next_chart(practice):
    return ChartClient.open_new(practice)
