from django.apps import AppConfig


class MessagingConfig(AppConfig):
    name = "slatebook.messaging"

    def ready(self) -> None:
        from slatebook.contacts.signals import activity_recorded
        from slatebook.media.references import register_media_reference
        from slatebook.messaging import media_references
        from slatebook.messaging.conversations import mirror_activity

        activity_recorded.connect(mirror_activity)
        register_media_reference(media_references.list_message_asset_ids)
        register_media_reference(media_references.list_video_link_asset_ids)
