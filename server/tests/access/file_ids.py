from functools import cached_property

from tests.support.files import upload_file


class FileIds:
    @cached_property
    def file_id(self):
        return upload_file(self.practice.provider, self.patient_id).raise_for_status().json()["id"]
