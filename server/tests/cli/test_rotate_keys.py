from uuid import UUID

import pytest
from click.testing import CliRunner
from cryptography.fernet import Fernet, MultiFernet
from sqlalchemy import Column, Integer, MetaData, Table, insert, select, text

from tidemark.adapters.file_storage import DirectoryFileStorage
from tidemark.cli import main
from tidemark.core.database import create_database_engine
from tidemark.core.encrypted_columns import EncryptedJson, EncryptedText, attach_cipher
from tidemark.core.models import UUID_TYPE

OLD_KEY, NEW_KEY = Fernet.generate_key().decode(), Fernet.generate_key().decode()
SAMPLES = Table(
    "encrypted_samples",
    MetaData(),
    Column("id", UUID_TYPE, primary_key=True),
    Column("revision", Integer, primary_key=True),
    Column("secret", EncryptedText),
    Column("answers", EncryptedJson),
)
SAMPLE_VALUES = [("Nguyễn", {"allergies": ["Latex"]}), ("", []), (None, None)]


@pytest.fixture(autouse=True)
def engine(database_url, monkeypatch):
    """Replaces the schema with one table whose values use the old key."""
    monkeypatch.setattr("tidemark.cli.load_metadata", lambda: SAMPLES.metadata)
    monkeypatch.setattr("tidemark.core.key_rotation.BATCH_SIZE", 1)
    engine = create_database_engine(database_url)
    attach_cipher(engine, MultiFernet([Fernet(OLD_KEY)]))
    with engine.begin() as connection:
        SAMPLES.create(connection)
        for revision, values in enumerate(SAMPLE_VALUES):
            connection.execute(insert(SAMPLES).values((UUID(int=1), revision, *values)))
    yield engine
    SAMPLES.drop(engine)
    engine.dispose()


@pytest.fixture(autouse=True)
def storage(tmp_path):
    storage = DirectoryFileStorage(tmp_path)
    storage.write_file("charts/first", Fernet(OLD_KEY).encrypt(b"%PDF"))
    return storage


@pytest.fixture
def rotate_keys(database_url, tmp_path):
    settings = {
        "DATABASE_URL": database_url,
        "ENCRYPTION_KEYS": f"{NEW_KEY},{OLD_KEY}",
        "FILE_DIRECTORY": str(tmp_path),
    }
    return lambda **overrides: CliRunner().invoke(
        main, "rotate-keys", env=settings | overrides, catch_exceptions=False
    )


def read_values(engine, key):
    attach_cipher(engine, MultiFernet([Fernet(key)]))
    with engine.connect() as connection:
        return connection.execute(select(SAMPLES.c.secret, SAMPLES.c.answers).order_by("revision")).all()


def test_encrypted_columns_store_ciphertext(engine):
    with engine.connect() as connection:
        row = connection.execute(
            text("SELECT secret, answers FROM encrypted_samples WHERE revision = 0")
        ).one()

    assert [Fernet(OLD_KEY).decrypt(value).decode() for value in row] == [
        "Nguyễn",
        '{"allergies": ["Latex"]}',
    ]


def test_rotated_columns_need_only_the_new_key(rotate_keys, engine):
    rotate_keys()

    assert read_values(engine, NEW_KEY) == [("Nguyễn", {"allergies": ["Latex"]}), ("", []), (None, None)]


def test_rotated_file_needs_only_the_new_key(rotate_keys, storage):
    rotate_keys()

    assert Fernet(NEW_KEY).decrypt(storage.read_file("charts/first")) == b"%PDF"


def test_second_rotation_changes_nothing(rotate_keys):
    assert [rotate_keys().output for _ in range(2)] == [
        "Re-encrypted files: 1. Re-encrypted values: 4.\n",
        "Re-encrypted files: 0. Re-encrypted values: 0.\n",
    ]


def test_rotation_resumes_after_an_interrupted_file_write(rotate_keys, monkeypatch):
    def interrupt_write(_descriptor):
        raise KeyboardInterrupt

    with monkeypatch.context() as patch:
        patch.setattr("os.fsync", interrupt_write)
        rotate_keys()

    assert rotate_keys().output == "Re-encrypted files: 1. Re-encrypted values: 0.\n"


def test_rotation_fails_and_names_a_file_that_no_key_decrypts(rotate_keys, storage):
    storage.write_file("charts/second", Fernet(Fernet.generate_key()).encrypt(b"%PDF"))

    result = rotate_keys()

    assert (result.exit_code, result.stderr.splitlines()[1:]) == (1, ["charts/second"])


def test_rotation_without_the_old_key_loses_nothing(rotate_keys, engine):
    rotate_keys(ENCRYPTION_KEYS=NEW_KEY)

    assert read_values(engine, OLD_KEY)[0] == ("Nguyễn", {"allergies": ["Latex"]})


def test_rotation_refuses_an_absent_file_directory(rotate_keys, tmp_path):
    result = rotate_keys(FILE_DIRECTORY=str(tmp_path / "absent"))

    assert result.stderr.startswith("Error: Invalid settings: FILE_DIRECTORY (")
