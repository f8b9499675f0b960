from base64 import urlsafe_b64encode
from pathlib import Path

from tidemark.core.settings import Settings

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]
DEV_CLIENT_ID = "tidemark-development"
# Every development sign-in comes from one loopback address.
DEV_SIGN_IN_LIMIT = 100_000


def create_dev_settings(database_url: str) -> Settings:
    """Return settings with public keys, so that sessions and files outlive a restart."""
    return Settings(
        database_url=database_url,
        secret_key="public-key-for-development-and-tests-only",  # noqa: S106
        encryption_keys=[urlsafe_b64encode(b"public-key-for-development-only!").decode()],
        apple_client_ids=[DEV_CLIENT_ID],
        google_client_ids=[DEV_CLIENT_ID],
        sign_in_limit_per_address=DEV_SIGN_IN_LIMIT,
        sign_in_limit_per_client=DEV_SIGN_IN_LIMIT,
    )
