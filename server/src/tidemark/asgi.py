"""The production entry point: `uvicorn --factory tidemark.asgi:create_production_app`."""

from fastapi import FastAPI

from tidemark.adapters.file_storage import DirectoryFileStorage
from tidemark.adapters.hyperswitch import HyperswitchGateway
from tidemark.adapters.identity_keys import HttpIdentityKeys, IdentityProvider
from tidemark.adapters.mailer import SmtpMailer
from tidemark.adapters.redis_event_bus import RedisEventBus
from tidemark.adapters.task_queue import create_task_queue
from tidemark.core.context import Adapters
from tidemark.core.garbage_collection import tune_garbage_collector
from tidemark.core.log_redaction import install_log_redaction
from tidemark.core.settings import ProductionSettings
from tidemark.main import create_app

KEY_SET_URLS = {
    IdentityProvider.APPLE: "https://appleid.apple.com/auth/keys",
    IdentityProvider.GOOGLE: "https://www.googleapis.com/oauth2/v3/certs",
}


def create_production_adapters(settings: ProductionSettings) -> Adapters:
    gateway_url = settings.payment_gateway_url
    return Adapters(
        mailer=SmtpMailer(
            host=settings.smtp_host,
            port=settings.smtp_port,
            security=settings.smtp_security,
            sender=settings.smtp_sender,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        ),
        file_storage=DirectoryFileStorage(settings.file_directory),
        event_bus=RedisEventBus(settings.redis_url),
        identity_keys=HttpIdentityKeys(KEY_SET_URLS),
        task_queue=create_task_queue(settings.redis_url),
        payment_gateway=HyperswitchGateway(str(gateway_url)) if gateway_url else None,
    )


def create_production_app() -> FastAPI:
    install_log_redaction()
    settings = ProductionSettings()
    app = create_app(settings, create_production_adapters(settings))
    tune_garbage_collector()
    return app
