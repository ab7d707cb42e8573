from django.apps import AppConfig


class MessageTemplatesConfig(AppConfig):
    name = "slatebook.message_templates"

    def ready(self) -> None:
        from slatebook.media.references import register_media_reference
        from slatebook.message_templates.models import list_template_asset_ids

        register_media_reference(list_template_asset_ids)
