from datetime import datetime

from tests.support.intake import submit_intake
from tests.support.practice import generate_id
from tests.support.times import CASE_DATE, build_time


class ConsiderationsClient:
    """One patient's visit on `CASE_DATE`, as its provider sees it."""

    def __init__(self, practice, **patient_fields):
        self.practice = practice
        self.provider = practice.provider
        self.patient = practice.create_patient(**{"dobConfirmed": True} | patient_fields)
        self.patient_path = f"/patients/{self.patient['id']}"
        self.book_visit()

    def book_visit(self, **fields):
        appointment = self.practice.create_appointment(patientId=self.patient["id"], **fields)
        self.path = f"/appointments/{appointment['id']}/considerations"

    def submit_intake(self, clock_time="08:00", date=CASE_DATE, **answers):
        submitted_at = datetime.fromisoformat(build_time(clock_time, date))
        submit_intake(self.practice, self.patient, submitted_at=submitted_at, **answers)

    def get_considerations(self):
        return self.provider.get(self.path).raise_for_status().json()

    def get_status(self):
        return self.get_considerations()["status"]

    def list_bullets(self, section_key):
        sections = {section["key"]: section["bullets"] for section in self.get_considerations()["sections"]}
        return sections.get(section_key, [])

    def list_texts(self, section_key):
        return [bullet["text"] for bullet in self.list_bullets(section_key)]

    def list_medications(self, *field_names):
        return [tuple(row[name] for name in field_names) for row in self.get_considerations()["meds"]]

    def save_bullet(self, section_key, text, key=None):
        body = {"key": key or generate_id(), "section": section_key, "text": text}
        self.provider.put(f"{self.patient_path}/considerations/bullets", body).raise_for_status()
        return body["key"]

    def edit_first_bullet(self, section_key, text):
        return self.save_bullet(section_key, text, self.list_bullets(section_key)[0]["key"])

    def edit_first_medication(self, action, instruction=""):
        key, name = self.list_medications("key", "name")[0]
        body = {"key": key, "name": name, "action": action, "instruction": instruction}
        self.provider.put(f"{self.patient_path}/considerations/medications", body).raise_for_status()
        return key

    def reset_edit(self, key):
        self.provider.post(f"{self.patient_path}/considerations/reset", {"key": key}).raise_for_status()

    def approve_draft(self, revision=None):
        body = {"revision": revision or self.get_considerations()["revision"]}
        return self.provider.post(f"{self.path}/approve", body)

    def confirm_dob(self, dob):
        return self.provider.post(f"{self.patient_path}/confirm-dob", {"dob": dob})
