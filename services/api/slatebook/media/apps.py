from django.apps import AppConfig
from django.db.models.signals import post_delete


class MediaConfig(AppConfig):
    name = "slatebook.media"

    def ready(self) -> None:
        from slatebook.media.models import MediaAsset
        from slatebook.media.storage import delete_asset_files

        post_delete.connect(delete_asset_files, sender=MediaAsset)
