from base64 import urlsafe_b64encode
from pathlib import Path

from tidemark.core.settings import Settings

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]


def create_dev_settings(database_url: str) -> Settings:
    """Return settings with public keys, so that sessions and files outlive a restart."""
    return Settings(
        database_url=database_url,
        secret_key="public-key-for-development-and-tests-only",  # noqa: S106
        encryption_keys=[urlsafe_b64encode(b"public-key-for-development-only!").decode()],
    )
