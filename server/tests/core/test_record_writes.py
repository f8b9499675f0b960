"""The create and update rules that offices, patients and appointments share."""

from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.practice import Practice, generate_id
from tests.support.responses import get_problem, list_invalid_fields


class Resource:
    """One stored record, and a text field of it to edit."""

    def __init__(self, practice, collection_path, create_record, field_name):
        self.user = practice.provider
        self.collection_path = collection_path
        self.record = create_record(practice)
        self.path = f"{collection_path}/{self.record['id']}"
        self.field_name = field_name

    def post_record(self, **fields):
        return self.user.post(self.collection_path, self.record | fields)

    def patch_field(self, value, **fields):
        return self.user.patch(self.path, {self.field_name: value} | fields)


@pytest.fixture(
    params=[
        ("/offices", Practice.create_office, "name"),
        ("/patients", Practice.create_patient, "name"),
        ("/appointments", Practice.create_appointment, "procedure"),
    ],
    ids=["office", "patient", "appointment"],
)
def resource(request, practice):
    return Resource(practice, *request.param)


def test_created_record_is_readable(provider, resource):
    assert provider.get(resource.path).json() == resource.record


def test_repeated_create_returns_the_same_record(resource):
    assert resource.post_record().json() == resource.record


def test_repeated_create_does_not_undo_an_update(resource):
    resource.patch_field("Edited")

    assert resource.post_record().json()[resource.field_name] == "Edited"


def test_concurrent_creates_return_one_record(resource):
    record_id = generate_id()

    responses = run_concurrently(*[partial(resource.post_record, id=record_id)] * 4)

    assert [response.json() for response in responses] == [resource.record | {"id": record_id}] * 4


def test_update_changes_only_the_named_field_and_the_version(provider, resource):
    resource.patch_field("Edited", version=1)

    assert provider.get(resource.path).json() == resource.record | {
        resource.field_name: "Edited",
        "version": 2,
    }


def test_update_with_a_stale_version_is_refused(resource):
    resource.patch_field("First", version=1)

    assert get_problem(resource.patch_field("Second", version=1)) == (409, "versionConflict")


def test_update_without_a_version_is_applied(resource):
    resource.patch_field("First")

    assert resource.patch_field("Second").json()[resource.field_name] == "Second"


def test_repeated_update_keeps_the_version(resource):
    resource.patch_field("Edited", version=1)

    assert resource.patch_field("Edited", version=1).json()["version"] == 2


def test_one_of_two_concurrent_updates_is_refused(resource):
    responses = run_concurrently(
        lambda: resource.patch_field("First", version=1), lambda: resource.patch_field("Second", version=1)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("value", [None, "x" * 256], ids=["null", "too long"])
def test_invalid_update_is_refused(resource, value):
    assert list_invalid_fields(resource.patch_field(value)) == [resource.field_name]
