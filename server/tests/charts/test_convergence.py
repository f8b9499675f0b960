"""Few fields, entries and edit times are generated, so that edits often conflict or have equal times."""

from itertools import groupby
from operator import itemgetter

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from tests.support.chart_client import ChartClient, build_bolus, build_operation
from tests.support.practice import Practice
from tests.support.times import build_time


def sample_times(*clock_times):
    return st.sampled_from([build_time(clock_time) for clock_time in clock_times])


def generate_operations(operation_type, **content):
    edit_times = st.sampled_from(["10:01", "10:02", "10:03"])
    return st.builds(build_operation, st.just(operation_type), edit_times, id=st.uuids().map(str), **content)


VALUES = st.integers(60, 99)
ENTRY_IDS = st.sampled_from([f"00000000-0000-4000-8000-00000000000{index}" for index in range(2)])
ENTRY_TIMES = sample_times("10:05", "22:05")
CELL_ADDRESS = {
    "kind": st.just("hr"),
    "column": ENTRY_TIMES,
    "source": st.sampled_from(["manual", "default"]),
}
# No anesEnd: of two edits that would put the end before the start, the one that arrives last is rejected.
FIELDS = {
    "anesStart": sample_times("09:55", "10:00", "19:00", "22:00"),
    "weightKg": st.none() | VALUES,
    "baseline": st.dictionaries(st.sampled_from(["hr", "spo2"]), st.none() | VALUES),
}
TEMPLATE_DOSES = st.builds(
    build_bolus, id=ENTRY_IDS, offsetMin=VALUES, amountPerKg=VALUES, isConfirmed=st.just(False)
)
EVENTS = st.fixed_dictionaries({"id": ENTRY_IDS, "kind": st.just("note"), "occurredAt": ENTRY_TIMES})
OPERATIONS = st.one_of(
    generate_operations("updateFields", fields=st.fixed_dictionaries({}, optional=FIELDS)),
    generate_operations("setVitalReading", cell=st.fixed_dictionaries(CELL_ADDRESS | {"value": VALUES})),
    generate_operations("deleteVitalReading", cell=st.fixed_dictionaries(CELL_ADDRESS)),
    generate_operations("upsertDrugEntry", entry=st.builds(build_bolus, id=ENTRY_IDS, amount=VALUES)),
    generate_operations("upsertDrugEntry", entry=TEMPLATE_DOSES, isCreateOnly=st.just(True)),
    generate_operations("deleteDrugEntry", entryId=ENTRY_IDS),
    generate_operations("upsertEvent", entry=EVENTS),
    generate_operations("deleteEvent", entryId=ENTRY_IDS),
    generate_operations("shiftTimes", hours=st.just(12), anesStart=sample_times("22:00")),
    generate_operations("shiftTimes", hours=st.just(-12), anesStart=sample_times("10:00")),
)
OUTBOXES = st.lists(OPERATIONS, min_size=4, max_size=8)
# The two counters count changes, so they depend on how the operations were grouped and ordered.
IGNORED_FIELDS = ("id", "appointmentId", "patientId", "version", "monitorRevision")


def get_content(chart):
    return {name: value for name, value in chart.get_chart().items() if name not in IGNORED_FIELDS}


@seed(20250110)
@settings(max_examples=20, deadline=None, database=None)
@given(outboxes=st.tuples(OUTBOXES, OUTBOXES), data=st.data())
def test_interleaved_and_repeated_operations_give_the_same_chart(client, outboxes, data):
    deliveries = [(index, operation) for index, outbox in enumerate(outboxes) for operation in outbox]
    repeats = data.draw(st.lists(st.sampled_from(deliveries), min_size=1, max_size=4))
    shuffled_deliveries = data.draw(st.permutations(deliveries + repeats))
    practice = Practice(client)
    users = [practice.provider, practice.add_user("anesAssistant")]
    sequential_chart, interleaved_chart = ChartClient.open_new(practice), ChartClient.open_new(practice)

    for user, outbox in zip(users, outboxes, strict=True):
        assert ChartClient(user, sequential_chart.appointment).apply_operations(*outbox)["rejections"] == []
    for user_index, batch in groupby(shuffled_deliveries, key=itemgetter(0)):
        operations = [operation for _, operation in batch]
        ChartClient(users[user_index], interleaved_chart.appointment).apply_operations(*operations)

    assert get_content(interleaved_chart) == get_content(sequential_chart)
