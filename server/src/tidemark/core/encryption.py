import hashlib
import hmac
import secrets

from cryptography.fernet import Fernet, MultiFernet

from tidemark.core.settings import EncryptionSettings, Settings


def create_cipher(settings: EncryptionSettings) -> MultiFernet:
    return MultiFernet([Fernet(key.get_secret_value()) for key in settings.encryption_keys])


def compute_keyed_hash(settings: Settings, text: str) -> str:
    """Hash a value with so few possibilities that an unkeyed hash could be reversed by enumeration."""
    return hmac.new(settings.secret_key.get_secret_value().encode(), text.encode(), "sha256").hexdigest()


def generate_token() -> str:
    return secrets.token_hex(32)


def hash_token(token: str) -> str:
    """Hash a random token for storage. Its 256 bits of entropy make a salt unnecessary."""
    return hashlib.sha256(token.encode()).hexdigest()
