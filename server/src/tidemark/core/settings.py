from pathlib import Path
from typing import Annotated, Literal

from cryptography.fernet import Fernet
from pydantic import AfterValidator, BeforeValidator, DirectoryPath, Field, HttpUrl, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_comma_separated(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


def check_fernet_key(key: SecretStr) -> SecretStr:
    """`Fernet` raises `ValueError` for a malformed key."""
    Fernet(key.get_secret_value())
    return key


FernetKey = Annotated[SecretStr, AfterValidator(check_fernet_key)]
ClientIds = Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]


class DatabaseSettings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^(mysql|mariadb)\+pymysql://")


class EncryptionSettings(DatabaseSettings):
    # The first key encrypts; each of them decrypts.
    encryption_keys: Annotated[
        list[FernetKey], NoDecode, BeforeValidator(split_comma_separated), Field(min_length=1)
    ]


class KeyRotationSettings(EncryptionSettings):
    # It must exist: a mistyped path would report success with every file still on the old key.
    file_directory: DirectoryPath


class Settings(EncryptionSettings):
    """What `create_app` needs, whichever adapters it is given."""

    secret_key: SecretStr = Field(min_length=32)
    # The accepted audiences of ID tokens. An empty list turns the provider off.
    apple_client_ids: ClientIds = []
    google_client_ids: ClientIds = []
    # In 15 minutes: the codes sent to one email address, and the sign-in requests from one IP address.
    sign_in_limit_per_address: PositiveInt = 5
    sign_in_limit_per_client: PositiveInt = 60


class ProductionSettings(Settings):
    """Adds what the production adapters need."""

    redis_url: str
    file_directory: Path
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str
    # The operator's Hyperswitch server. Without it, there are no card payments.
    payment_gateway_url: Annotated[HttpUrl | None, BeforeValidator(lambda value: value or None)] = None
