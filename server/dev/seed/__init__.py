"""Sample data around today's date."""

from dev.accounts import load_accounts_by_organization
from dev.fakes.kit import FakeKitConfig
from dev.seed.practice import seed_practice
from tidemark.core.context import Adapters, AppContext
from tidemark.core.settings import Settings


def seed_database(settings: Settings, adapters: Adapters) -> list[FakeKitConfig]:
    context = AppContext(settings, adapters)
    for name, accounts in load_accounts_by_organization().items():
        with context.session_factory.begin() as db:
            seed_practice(db, context.files, name, accounts)
    context.engine.dispose()
    return []
