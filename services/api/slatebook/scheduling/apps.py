from django.apps import AppConfig


class SchedulingConfig(AppConfig):
    name = "slatebook.scheduling"

    def ready(self) -> None:
        from slatebook.contacts.signals import contact_deleted, contact_restored
        from slatebook.projects.signals import project_contact_changed
        from slatebook.scheduling import contact_deletion, project_links, reassignment
        from slatebook.workspaces.signals import member_removed

        contact_deleted.connect(contact_deletion.cancel_contact_appointments)
        contact_restored.connect(contact_deletion.restore_contact_appointments)
        member_removed.connect(reassignment.reassign_appointments)
        project_contact_changed.connect(project_links.unlink_project_appointments)
