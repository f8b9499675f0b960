from pathlib import Path
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_comma_separated(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


class DatabaseSettings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """What `create_app` needs, whichever adapters it is given."""

    secret_key: SecretStr = Field(min_length=32)
    # Fernet keys. The first encrypts; each of them decrypts.
    encryption_keys: Annotated[
        list[SecretStr], NoDecode, BeforeValidator(split_comma_separated), Field(min_length=1)
    ]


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
