from django.apps import AppConfig


class ContactsConfig(AppConfig):
    name = "slatebook.contacts"

    def ready(self) -> None:
        from slatebook.contacts.indexing import list_contact_asset_ids
        from slatebook.contacts.receivers import reassign_contacts
        from slatebook.media.references import register_media_reference
        from slatebook.workspaces.signals import member_removed

        member_removed.connect(reassign_contacts)
        register_media_reference(list_contact_asset_ids)
