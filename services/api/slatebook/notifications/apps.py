from importlib import import_module

from django.apps import AppConfig


class NotificationsConfig(AppConfig):
    name = "slatebook.notifications"

    def ready(self) -> None:
        import_module("slatebook.notifications.receivers")
