from tests.support.chart_client import build_operation
from tests.support.practice import generate_id
from tests.support.responses import get_problem


def get_history(chart, **params):
    return chart.user.get(f"{chart.path}/history", params=params).raise_for_status().json()


def list_notes(page):
    return [item["operation"]["fields"]["notes"] for item in page["items"]]


def test_newest_edit_is_first_whatever_the_arrival_order(chart):
    chart.update_fields(edited_at="10:05", notes="Second")
    chart.update_fields(edited_at="10:00", notes="First")

    assert list_notes(get_history(chart)) == ["Second", "First"]


def test_item_names_its_author_and_device(provider, chart):
    chart.update_fields(notes="Calm")

    [item] = get_history(chart)["items"]

    assert (item["authorId"], item["deviceName"]) == (provider.id, "Test phone")


def test_removal_carries_the_last_value_of_its_entry(chart):
    dose = chart.add_drug(amount=20)
    chart.add_drug(id=dose["id"], amount=30)
    chart.apply_operation("deleteDrugEntry", entryId=dose["id"])

    assert get_history(chart)["items"][0]["replacedOperation"]["entry"]["amount"] == 30


def test_stage_change_is_not_listed(chart):
    chart.update_fields(stage="preop")

    assert get_history(chart)["items"] == []


def test_malformed_operation_is_listed_without_content(chart):
    chart.apply_operation("unknownType")

    [item] = get_history(chart)["items"]

    assert (item["operation"], item["rejectionCode"]) == (None, "invalidRequest")


def test_new_edit_does_not_shift_the_next_page(chart):
    chart.apply_operations(
        *(
            build_operation("updateFields", f"10:{index:02}", fields={"notes": str(index)})
            for index in range(52)
        )
    )
    cursor = get_history(chart)["nextCursor"]
    chart.update_fields(notes="Newest")

    page = get_history(chart, cursor=cursor)

    assert (list_notes(page), page["nextCursor"]) == (["1", "0"], None)


def test_unknown_cursor_is_refused(provider, chart):
    assert get_problem(provider.get(f"{chart.path}/history?cursor={generate_id()}")) == (
        422,
        "invalidRequest",
    )
