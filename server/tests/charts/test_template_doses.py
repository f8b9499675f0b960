from tests.support.chart_client import build_bolus
from tests.support.practice import generate_id
from tests.support.times import build_time

TEMPLATE_DOSE = build_bolus(
    templateId=generate_id(), start=None, offsetMin=5, amount=None, amountPerKg=0.15, isConfirmed=False
)


def apply_template(chart):
    chart.apply_operation("upsertDrugEntry", entry=TEMPLATE_DOSE, isCreateOnly=True)


def edit_dose(chart, **fields):
    chart.apply_operation("upsertDrugEntry", entry=TEMPLATE_DOSE | fields)


def list_dose_values(chart, field_name):
    return [dose[field_name] for dose in chart.get_chart()["drugEntries"]]


def test_dose_is_pending_without_a_start(chart):
    apply_template(chart)

    assert list_dose_values(chart, "start") == [None]


def test_dose_is_charted_at_its_offset_once_the_start_is_entered(chart):
    apply_template(chart)

    chart.set_times("10:00")

    assert list_dose_values(chart, "start") == ["2025-01-10T10:05:00Z"]


def test_dose_follows_a_changed_start_across_midnight(chart):
    chart.set_times("23:00")
    apply_template(chart)

    chart.set_times("23:58")

    assert list_dose_values(chart, "start") == ["2025-01-11T00:03:00Z"]


def test_dose_with_an_edited_time_does_not_follow_the_start(chart):
    apply_template(chart)
    edit_dose(chart, offsetMin=None, start=build_time("10:20"))

    chart.set_times("10:00")

    assert list_dose_values(chart, "start") == ["2025-01-10T10:20:00Z"]


def test_per_kg_dose_has_no_amount_without_a_weight(chart):
    apply_template(chart)

    assert list_dose_values(chart, "amount") == [None]


def test_per_kg_dose_uses_the_chart_weight(chart):
    apply_template(chart)

    chart.update_fields(weightKg=18)

    assert list_dose_values(chart, "amount") == [2.7]


def test_confirmed_amount_does_not_follow_the_weight(chart):
    apply_template(chart)
    edit_dose(chart, amount=2.7, isConfirmed=True)

    chart.update_fields(weightKg=30)

    assert list_dose_values(chart, "amount") == [2.7]


def test_applying_a_template_twice_charts_one_dose(chart):
    apply_template(chart)

    apply_template(chart)

    assert list_dose_values(chart, "drug") == ["Propofol"]


def test_applying_a_template_does_not_overwrite_an_earlier_edit(chart):
    edit_dose(chart, amount=4, isConfirmed=True)

    apply_template(chart)

    assert list_dose_values(chart, "amount") == [4]


def test_applying_a_template_does_not_restore_a_deleted_dose(chart):
    chart.apply_operation("deleteDrugEntry", entryId=TEMPLATE_DOSE["id"])

    apply_template(chart)

    assert chart.get_chart()["drugEntries"] == []
