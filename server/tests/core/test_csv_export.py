import csv
import io
from datetime import date
from decimal import Decimal

import pytest

from tidemark.core.csv_export import stream_csv


def export_rows(rows):
    text = b"".join(stream_csv(["Value"], rows)).decode("utf-8-sig")
    return list(csv.reader(io.StringIO(text, newline="")))[1:]


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1+1", " =1+1", "\uff1d1+1"])
def test_formula_gets_a_text_prefix(text):
    assert export_rows([[text]]) == [[f"'{text}"]]


def test_separators_and_accents_stay_in_their_cell():
    assert export_rows([['Zoë "Z", Jr.\n=1+1']]) == [['Zoë "Z", Jr.\n=1+1']]


def test_numbers_and_dates_get_no_prefix():
    assert export_rows([[-3, Decimal("-0.50"), date(2025, 1, 10), None]]) == [
        ["-3", "-0.50", "2025-01-10", ""]
    ]


def test_rows_survive_chunk_boundaries():
    rows = [[f"Patient {index}"] for index in range(20_000)]

    assert export_rows(rows) == rows
