from django.apps import AppConfig


class ProjectsConfig(AppConfig):
    name = "slatebook.projects"

    def ready(self) -> None:
        from slatebook.projects import receivers  # noqa: F401
