from datetime import UTC, datetime

import pytest

from tidemark_kit.clock import estimate_boot_time

SERVER_TIME = datetime.fromtimestamp(5000, UTC)


def test_first_estimate_is_the_lower_bound():
    assert estimate_boot_time(None, SERVER_TIME, request_uptime=99, response_uptime=100) == 4900


def test_slow_first_response_gives_no_estimate():
    assert estimate_boot_time(None, SERVER_TIME, request_uptime=99, response_uptime=120) is None


def test_slow_response_keeps_the_previous_estimate():
    assert estimate_boot_time(4900, SERVER_TIME, request_uptime=99, response_uptime=120) == 4900


@pytest.mark.parametrize(("previous_estimate", "expected_estimate"), [(4890, 4900), (4910, 4901)])
def test_drift_is_corrected_to_the_nearest_bound(previous_estimate, expected_estimate):
    estimate = estimate_boot_time(previous_estimate, SERVER_TIME, request_uptime=99, response_uptime=100)

    assert estimate == expected_estimate
