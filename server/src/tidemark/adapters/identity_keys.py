"""The public keys that Apple and Google sign their ID tokens with."""

import asyncio
from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from typing import Protocol

import httpx
from joserfc.errors import JoseError
from joserfc.jwk import Key, KeySet

FETCH_TIMEOUT_SECONDS = 5
CACHE_LIFETIME = timedelta(hours=6)
# Any caller can send an unknown key id, so this bounds the requests to the provider.
MIN_REFRESH_INTERVAL = timedelta(seconds=10)


class IdentityProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class KeyFetchError(Exception):
    """The provider did not return a key set."""


class IdentityKeys(Protocol):
    async def find_key(self, provider: IdentityProvider, key_id: str) -> Key | None:
        """Return the provider's key with `key_id` if it has one, or raise `KeyFetchError`."""


class HttpIdentityKeys:
    def __init__(self, key_set_urls: Mapping[IdentityProvider, str]) -> None:
        self._caches = {provider: KeySetCache(url) for provider, url in key_set_urls.items()}

    async def find_key(self, provider: IdentityProvider, key_id: str) -> Key | None:
        return await self._caches[provider].find_key(key_id)


class KeySetCache:
    """One provider's keys, fetched again when they are stale or a key id is unknown."""

    def __init__(self, url: str) -> None:
        self._url = url
        self._keys: dict[str | None, Key] = {}
        self._fetched_at = datetime.min.replace(tzinfo=UTC)
        self._refresh_lock = asyncio.Lock()

    async def find_key(self, key_id: str) -> Key | None:
        if self._needs_refresh(key_id):
            try:
                async with asyncio.timeout(FETCH_TIMEOUT_SECONDS), self._refresh_lock:
                    if self._needs_refresh(key_id):
                        await self._refresh_keys()
            except (TimeoutError, httpx.HTTPError, JoseError, KeyError, TypeError, ValueError) as error:
                raise KeyFetchError(f"GET {self._url} failed with {type(error).__name__}") from error
        return self._keys.get(key_id)

    def _needs_refresh(self, key_id: str) -> bool:
        max_age = CACHE_LIFETIME if key_id in self._keys else MIN_REFRESH_INTERVAL
        return datetime.now(UTC) - self._fetched_at > max_age

    async def _refresh_keys(self) -> None:
        async with httpx.AsyncClient() as client:
            response = await client.get(self._url)
        self._keys = {key.kid: key for key in KeySet.import_key_set(response.raise_for_status().json())}
        self._fetched_at = datetime.now(UTC)
