import pytest

from tests.support.times import build_time

LIDOCAINE = {"drug": "Lidocaine 2%", "route": "local", "limit": {"mgPerKg": 4.4, "mg": 300}}
PROPOFOL_INFUSION = {"type": "infusion", "amount": 100, "unit": "mcg/kg/min", "start": build_time("10:30")}


@pytest.fixture
def chart(chart):
    chart.update_fields(weightKg=20, anesStart=build_time("10:00"), anesEnd=build_time("11:00"))
    return chart


@pytest.mark.parametrize(
    ("amount", "expected"), [(0.5, "0.5 mg"), (1.0, "1 mg"), (1000, "1,000 mg"), (0.00004, "0.00004 mg")]
)
def test_dose_follows_ismp_notation(chart, export_text, amount, expected):
    chart.add_drug(amount=amount)

    assert f"10:01 AM {expected} IV" in export_text(chart)


def test_first_dose_row_has_drug_total_and_per_kg(chart, export_text):
    chart.add_drug(amount=20)
    chart.add_drug(amount=10, start=build_time("10:20"))

    assert "Propofol 10:01 AM 20 mg IV Dr. Ana Reyes 30 mg 1.5 mg/kg" in export_text(chart)


def test_infusion_stops_at_anesthesia_end(chart, export_text):
    chart.add_drug(**PROPOFOL_INFUSION)

    assert "10:30 AM – 11:00 AM 100 mcg/kg/min IV Dr. Ana Reyes 60 mg 3 mg/kg" in export_text(chart)


def test_infusion_is_running_without_anesthesia_end(chart, export_text):
    chart.update_fields(anesEnd=None)
    chart.add_drug(**PROPOFOL_INFUSION)

    assert "10:30 AM – running" in export_text(chart)


def test_per_kg_infusion_has_no_total_without_weight(chart, export_text):
    chart.update_fields(weightKg=None)
    chart.add_drug(**PROPOFOL_INFUSION)

    assert "Dr. Ana Reyes Needs weight" in export_text(chart)


def test_template_dose_after_anesthesia_end_is_not_counted(chart, export_text):
    chart.add_drug(amount=20)
    chart.add_drug(amount=10, start=None, offsetMin=90, isConfirmed=False)

    assert "20 mg 1 mg/kg Propofol 11:30 AM 10 mg Not given, not counted" in export_text(chart)


def test_unconfirmed_template_dose_is_labeled(chart, export_text):
    chart.add_drug(start=None, offsetMin=5, isConfirmed=False)

    assert "10:05 AM 20 mg Template, unconfirmed" in export_text(chart)


@pytest.mark.parametrize(
    ("amount", "expected"), [(44, "50% of the limit used"), (110, "125% of the limit used (over the limit)")]
)
def test_local_anesthetic_has_share_of_limit(chart, export_text, amount, expected):
    chart.add_drug(**LIDOCAINE, amount=amount)

    assert f"all agents combined {expected}" in export_text(chart)
