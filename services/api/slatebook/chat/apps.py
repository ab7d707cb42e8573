from django.apps import AppConfig


class ChatConfig(AppConfig):
    name = "slatebook.chat"

    def ready(self) -> None:
        from slatebook.chat import receivers, sockets  # noqa: F401
