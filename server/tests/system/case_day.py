"""A day of consecutive cases on one kit, charted by a provider and an assistant, one step at a time."""

from collections import defaultdict
from datetime import UTC, datetime
from itertools import islice, product

from tests.support.chart_client import ChartClient, build_bolus, build_operation
from tests.support.hl7_messages import HR, build_message, build_observation, send_messages
from tests.support.practice import generate_id
from tests.support.times import build_time

CASE_COUNT = 5
STEPS_PER_CASE = 6
FIRST_HOUR = 8


def build_case_time(case_index, minute):
    return build_time(f"{FIRST_HOUR + case_index:02}:{minute:02}")


class CaseDay:
    """Each step records one number, such as 72 for the second case's third, as an HR, a dose and a note."""

    def __init__(self, practice, kit, kit_process, provider_device, assistant_device):
        self.charts = [
            ChartClient(practice.provider, practice.create_appointment()) for _ in range(CASE_COUNT)
        ]
        self.operation_ids_by_chart = defaultdict(list)
        self._kit = kit
        self._kit_process = kit_process
        self._provider_device = provider_device
        self._assistant_device = assistant_device
        self._steps = product(range(CASE_COUNT), range(STEPS_PER_CASE))

    def run_steps(self, step_count=None):
        """Without `step_count`, finish the day. No step waits for the server."""
        for case_index, step_index in islice(self._steps, step_count):
            if step_index == 0:
                self._start_case(case_index)
            self._record_step(case_index, step_index)
            if step_index == STEPS_PER_CASE - 1:
                self._end_case(case_index)

    def _start_case(self, case_index):
        chart, start = self.charts[case_index], build_case_time(case_index, 0)
        for device in (self._provider_device, self._assistant_device):
            device.enqueue_request("PUT", chart.path, {"patientId": chart.appointment["patientId"]})
        self._provider_device.enqueue_request(
            "POST", f"{self._kit.path}/connect", {"chartId": chart.id, "startedAt": start}
        )
        self._enqueue_operation(self._provider_device, chart, "updateFields", fields={"anesStart": start})

    def _record_step(self, case_index, step_index):
        chart, value = self.charts[case_index], 60 + 10 * case_index + step_index
        # The middle of a grid column, so the kit's clock error cannot move the reading to another.
        time = build_case_time(case_index, 5 * step_index + 2)
        dose = build_bolus(amount=value, start=time)
        note = {"id": generate_id(), "kind": "note", "occurredAt": time, "note": str(value)}
        self._enqueue_operation(self._provider_device, chart, "upsertDrugEntry", entry=dose)
        self._enqueue_operation(self._assistant_device, chart, "upsertEvent", entry=note)
        self._send_heart_rate(value, time)

    def _end_case(self, case_index):
        chart, end = self.charts[case_index], build_case_time(case_index, 5 * STEPS_PER_CASE)
        self._enqueue_operation(self._provider_device, chart, "updateFields", fields={"anesEnd": end})
        self._provider_device.enqueue_request(
            "POST", f"{self._kit.path}/release", {"chartId": chart.id, "endedAt": end}
        )

    def _enqueue_operation(self, device, chart, operation_type, **content):
        operation = build_operation(operation_type, **content)
        self.operation_ids_by_chart[chart.id].append(operation["id"])
        body = {"patientId": chart.appointment["patientId"], "operations": [operation]}
        device.enqueue_request("POST", f"{chart.path}/operations", body)

    def _send_heart_rate(self, value, time):
        message = build_message(
            build_observation(HR, value),
            observed_at=f"{datetime.fromisoformat(time):%Y%m%d%H%M%S}",
            sent_at=f"{datetime.now(UTC):%Y%m%d%H%M%S}",
        )
        assert send_messages(self._kit_process.port, message) == ["MSA|AA|MESSAGE7"]
