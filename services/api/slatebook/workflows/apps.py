from importlib import import_module

from django.apps import AppConfig


class WorkflowsConfig(AppConfig):
    name = "slatebook.workflows"

    def ready(self) -> None:
        import_module("slatebook.workflows.receivers")
