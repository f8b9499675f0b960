"""Runs uvicorn with production's log redaction, and searches its output for sensitive values."""

import logging
import warnings

import pytest

from tests.support.chart_client import ChartClient
from tests.support.live_server import run_live_server, wait_until
from tests.support.sign_in import request_code, verify_code
from tidemark.core.log_redaction import install_log_redaction

PATIENT_NAME = "Zephyrine Quillfeather"


@pytest.fixture(autouse=True)
def log_redaction(caplog):
    caplog.set_level(logging.INFO, "uvicorn")
    record_factory = logging.getLogRecordFactory()
    install_log_redaction()
    yield
    logging.setLogRecordFactory(record_factory)


@pytest.fixture
def client(database_url, tmp_path):
    with run_live_server(database_url, tmp_path) as live_client:
        yield live_client


def chart_case(practice):
    chart = ChartClient.open_new(practice, patientId=practice.create_patient(name=PATIENT_NAME)["id"])
    chart.set_times("10:00", "11:00")
    chart.add_drug()
    chart.send_chart().raise_for_status()
    practice.provider.get(f"/exports/chart/{chart.id}").raise_for_status()


def test_charted_case_leaves_only_ciphertext_in_the_file_directory(practice, tmp_path):
    chart_case(practice)

    [content] = [path.read_bytes() for path in tmp_path.rglob("*") if path.is_file()]

    assert b"Quillfeather" not in content
    assert list(tmp_path.rglob("*Quillfeather*")) == []
    assert practice.context.cipher.decrypt(content).startswith(b"%PDF")


def test_charted_case_leaves_no_patient_name_in_the_log(practice, caplog):
    chart_case(practice)

    assert "POST /patients" in caplog.text
    assert "Quillfeather" not in caplog.text


def test_sign_in_leaves_no_code_or_token_in_the_log(client, practice, provider, caplog):
    request_code(client, provider.email)
    code = practice.context.adapters.mailer.find_sign_in_code(provider.email)

    sign_in = verify_code(client, provider.email, code).json()

    secrets = [provider.email, code, sign_in["sessionToken"], sign_in["deviceToken"]]
    assert "POST /auth/email/verify" in caplog.text
    assert [secret for secret in secrets if secret in caplog.text] == []


def test_access_log_omits_the_query_string(client, caplog):
    client.get("/health", params={"name": PATIENT_NAME})

    assert '"GET /health HTTP/1.1" 200' in caplog.text


@pytest.fixture
def failing_path(client):
    @client.app.get("/failure")
    def raise_chained_errors():
        raise ExceptionGroup(PATIENT_NAME, [KeyError(PATIENT_NAME)]) from ValueError(PATIENT_NAME)

    return "/failure"


def test_traceback_has_frames_and_types_but_no_messages(client, failing_path, caplog):
    client.get(failing_path)
    wait_until(lambda: "Traceback" in caplog.text)

    terms = ["in raise_chained_errors", "builtins.KeyError", "builtins.ValueError", "Quillfeather"]
    assert [term in caplog.text for term in terms] == [True, True, True, False]


def test_unexpected_error_is_not_cacheable(client, failing_path):
    assert client.get(failing_path).headers["Cache-Control"] == "no-store"


def test_log_message_omits_the_repr_of_its_exception(caplog):
    error = ValueError(PATIENT_NAME)

    logging.getLogger("worker").error("Task raised %r", error, exc_info=error)

    assert caplog.messages == ["Task raised ValueError"]


def test_warning_is_logged_without_its_message(caplog):
    warnings.showwarning(PATIENT_NAME, UserWarning, "serializer.py", 7)

    assert caplog.messages == ["UserWarning at serializer.py:7"]
