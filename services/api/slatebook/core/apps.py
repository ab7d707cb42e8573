import logging

from django.apps import AppConfig

from slatebook.core.log_redaction import redact_url_secrets


class CoreConfig(AppConfig):
    name = "slatebook.core"

    def ready(self) -> None:
        for logger_name in ("django.request", "uvicorn.access"):
            logging.getLogger(logger_name).addFilter(redact_url_secrets)
