import logging

from django.apps import AppConfig

from slatebook.chat.tokens import redact_chat_tokens


class ChatConfig(AppConfig):
    name = "slatebook.chat"

    def ready(self) -> None:
        from slatebook.chat import receivers, sockets  # noqa: F401

        for logger_name in ("django.request", "uvicorn.access"):
            logging.getLogger(logger_name).addFilter(redact_chat_tokens)
