from tests.support.times import CASE_DATE

CASE_RANGE = {"firstDate": CASE_DATE, "lastDate": CASE_DATE}


def add_fentanyl(chart, **fields):
    return chart.add_drug(**{"drug": "Fentanyl", "amount": 20, "unit": "mcg"} | fields)


def save_entry(chart, user=None, **fields):
    defaults = {
        "drugName": "Fentanyl",
        "unit": "mcg",
        "drawn": 100,
        "wasted": 80,
        "witnessName": "Jordan Lee",
        "version": 0,
    }
    return (user or chart.user).put(f"{chart.path}/substances", defaults | fields)


def list_lines(chart):
    return chart.user.get(f"{chart.path}/substances").raise_for_status().json()


def get_problems_by_drug(chart):
    return {line["drug"]["name"]: line["problems"] for line in list_lines(chart)}


def get_log(user, path="/substance-log", **params):
    return user.get(path, params=CASE_RANGE | params)
