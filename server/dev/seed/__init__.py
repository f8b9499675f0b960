"""Sample data around today's date. A run adds what is missing and keeps what a developer entered."""

from dev.accounts import load_accounts_by_organization
from dev.fakes.kit import FakeKitConfig
from dev.seed.considerations import seed_considerations
from dev.seed.intakes import seed_intakes
from dev.seed.kits import configure_fake_kit, seed_kits
from dev.seed.offices import MAIN_OFFICES, SECOND_OFFICES, seed_offices
from dev.seed.past_charts import seed_past_charts
from dev.seed.payments import seed_payments
from dev.seed.practice import MAIN_DETAILS, SECOND_DETAILS, Practice, seed_practice
from dev.seed.rates import seed_rates
from dev.seed.schedule import MAIN_SHIFTS, SECOND_SHIFTS, seed_schedule
from dev.seed.substances import seed_substances
from dev.seed.templates import seed_templates
from dev.seed.today import list_demo_dates, seed_previous_visit, seed_today
from tidemark.core.context import Adapters, AppContext
from tidemark.core.settings import Settings


def seed_database(settings: Settings, adapters: Adapters) -> list[FakeKitConfig]:
    """Return the fake kits that the server must start."""
    main_organization, second_organization = load_accounts_by_organization().items()
    context = AppContext(settings, adapters)
    with context.session_factory.begin() as db:
        kit_config = _seed_main_practice(seed_practice(db, context.files, *main_organization, MAIN_DETAILS))
    with context.session_factory.begin() as db:
        _seed_second_practice(seed_practice(db, context.files, *second_organization, SECOND_DETAILS))
    context.engine.dispose()
    return [kit_config]


def _seed_main_practice(practice: Practice) -> FakeKitConfig:
    seed_offices(practice, MAIN_OFFICES)
    seed_templates(practice)
    seed_rates(practice)
    kit_ids_by_provider_id = seed_kits(practice)
    seed_schedule(practice, MAIN_SHIFTS, excluded_dates=list_demo_dates(practice))
    seed_previous_visit(practice)
    seed_past_charts(practice, kit_ids_by_provider_id)
    active_chart = seed_today(practice)
    seed_intakes(practice)
    seed_considerations(practice)
    seed_payments(practice)
    seed_substances(practice)
    return configure_fake_kit(practice, active_chart)


def _seed_second_practice(practice: Practice) -> None:
    seed_offices(practice, SECOND_OFFICES)
    seed_templates(practice)
    seed_schedule(practice, SECOND_SHIFTS)
    seed_past_charts(practice, kit_ids_by_provider_id={})
