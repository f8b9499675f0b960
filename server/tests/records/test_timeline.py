import pytest

from tests.support.chart_client import build_bolus, build_operation
from tests.support.practice import generate_id
from tests.support.times import build_time

GRAPH_LABEL = "Anesthesia start, end"


def apply_targets(chart, **targets):
    chart.update_fields(
        template={"id": generate_id(), "name": "Child", "targets": targets, "defaultValues": {}}
    )


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ({"value": 41}, "41"),
        ({"value": 0}, "0"),
        ({"flag": "plus"}, "+"),
        ({"flag": "sv"}, "SV"),
        ({"isArtifact": True}, "Artif."),
        ({"value": 40, "source": "default"}, "[40]"),
    ],
)
def test_cell_is_printed_in_its_row(chart, export_text, cell, expected):
    chart.set_cell("etco2", "10:05", **cell)

    assert f"EtCO2 mmHg {expected} Resp" in export_text(chart)


def test_grid_includes_cells_before_start_and_after_end(chart, export_text):
    chart.set_times("10:00", "10:30")
    chart.set_cell("hr", "09:45", value=118)
    chart.set_cell("hr", "10:50", value=93)

    assert "HR bpm 118 93" in export_text(chart)


def test_grid_continues_across_midnight(chart, export_text):
    chart.update_fields(anesStart=build_time("23:50"), anesEnd=build_time("00:10", date="2025-01-11"))

    assert "1/10 PM 1/11 AM Time 11:50 11:55 12:00 12:05 12:10" in export_text(chart)


def test_six_hour_case_has_one_graph_per_90_minutes(chart, export_text):
    chart.set_times("10:00", "15:59")

    assert export_text(chart).count(GRAPH_LABEL) == 4


def test_empty_columns_before_distant_entry_are_skipped(chart, export_text):
    chart.set_times("10:00", "10:10")
    chart.set_cell("hr", "20:00", value=77)

    assert "Time 10:00 10:05 10:10 8:00" in export_text(chart)


def test_running_infusion_does_not_extend_old_draft(chart, export_text):
    chart.set_times("10:00")
    chart.add_drug(drug="Oxygen", type="infusion", amount=2, unit="L/min")

    assert export_text(chart).count(GRAPH_LABEL) == 1


def test_infusion_is_drawn_under_every_graph_that_it_spans(chart, export_text):
    chart.set_times("10:00", "14:00")
    chart.add_drug(
        drug="Oxygen", type="infusion", amount=2, unit="L/min", endMode="endsAt", end=build_time("12:00")
    )

    assert export_text(chart).count("Oxygen L/min 2") == 2


def test_boluses_in_one_column_have_separate_rows(chart, export_text):
    chart.add_drug(amount=20, start=build_time("10:01"))
    chart.add_drug(amount=10, start=build_time("10:03"))

    assert "Propofol mg 20 Propofol mg 10" in export_text(chart)


def test_drug_rows_continue_on_next_page(chart, export_text):
    entries = [build_bolus(drug=f"Drug {index}", amount=777) for index in range(70)]
    chart.apply_operations(*(build_operation("upsertDrugEntry", entry=entry) for entry in entries))

    timeline_text = export_text(chart).partition("Drugs, gases and fluids")[0]

    assert timeline_text.count("mg 777") == 70


def test_targets_are_listed(chart, export_text):
    chart.set_times("10:00")
    apply_targets(chart, hr={"low": 70, "high": 130}, spo2={"low": 94})

    assert "Targets (Child) HR 70–130 · SpO2 at least 94" in export_text(chart)


def test_desaturation_hidden_by_newer_reading_is_listed(chart, connected_kit, export_text):
    apply_targets(chart, spo2={"low": 94})
    connected_kit.send_reading("spo2", 88, measured_at="10:06")
    connected_kit.send_reading("spo2", 99, measured_at="10:09")

    assert "Lowest or highest reading in marked cells 10:05 AM SpO2 88" in export_text(chart)
