from contextlib import contextmanager
from functools import cached_property, partialmethod
from uuid import uuid4

from dev.sign_in import sign_in_device
from tests.support.times import build_time
from tidemark.accounts.models import Organization, Role, User


def generate_id():
    return str(uuid4())


class UserClient:
    """Calls the API as one signed-in user."""

    def __init__(self, client, sign_in):
        self.client = client
        self.id = str(sign_in.user.id)
        self.email = sign_in.user.email
        self.session_token = sign_in.session_token
        self.device_token = sign_in.device_token

    def send_request(self, method, path, json=None, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.session_token}", **(headers or {})}
        return self.client.request(method, path, json=json, headers=headers, **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    @contextmanager
    def open_socket(self, path):
        with self.client.websocket_connect(path) as socket:
            socket.send_json({"token": self.session_token})
            yield socket


class Practice:
    """A new organization with one provider. Its `create_*` methods take JSON fields to override."""

    def __init__(self, client):
        self.client = client
        self.context = client.app.state.context
        self.id = uuid4()
        with self.context.session_factory.begin() as db:
            db.add(Organization(id=self.id, name="Test Anesthesia"))
        self.provider = self.add_user(Role.PROVIDER, display_name="Dr. Ana Reyes")

    def add_user(self, role, display_name="Test User", device_name="Test phone"):
        user = User(
            org_id=self.id, email=f"{uuid4().hex}@example.com", display_name=display_name, role=Role(role)
        )
        with self.context.session_factory.begin() as db:
            return UserClient(self.client, sign_in_device(db, self.context.settings, user, device_name))

    @cached_property
    def office(self):
        return self.create_office()

    def create_office(self, **fields):
        return self.create_record("/offices", {"name": "Maple Dental", "timezone": "UTC"} | fields)

    def create_patient(self, **fields):
        defaults = {"name": "Maya Torres", "dob": "2018-06-02", "sex": "female", "weightKg": 21}
        return self.create_record("/patients", defaults | fields)

    def create_appointment(self, **fields):
        defaults = {
            "patientId": fields.get("patientId") or self.create_patient()["id"],
            "officeId": fields.get("officeId") or self.office["id"],
            "providerIds": [self.provider.id],
            "scheduledStart": build_time("09:45"),
        }
        return self.create_record("/appointments", defaults | fields)

    def create_record(self, path, fields):
        return self.provider.post(path, {"id": generate_id()} | fields).raise_for_status().json()
