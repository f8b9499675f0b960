import pytest

from tests.support.pdf_text import extract_pdf_pages, extract_pdf_text


def download_pdf(chart):
    return chart.user.get(f"/exports/chart/{chart.id}").raise_for_status().content


@pytest.fixture
def export_pages():
    return lambda chart: extract_pdf_pages(download_pdf(chart))


@pytest.fixture
def export_text():
    return lambda chart: extract_pdf_text(download_pdf(chart))
