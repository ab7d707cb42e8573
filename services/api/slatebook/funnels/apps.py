from django.apps import AppConfig


class FunnelsConfig(AppConfig):
    name = "slatebook.funnels"

    def ready(self) -> None:
        from slatebook.funnels.services import reassign_default_owner
        from slatebook.workspaces.signals import member_removed

        member_removed.connect(reassign_default_owner)
