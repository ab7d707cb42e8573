import secrets
from typing import Any

from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction

from slatebook.media.models import MediaAsset


def store_file(asset: MediaAsset, file_name: str, content: "File[Any]") -> str:
    """Return the new file's key. It is unique, so concurrent writers never share a file."""
    key = asset.build_storage_key(f"{secrets.token_hex(4)}-{file_name}")
    return default_storage.save(key, content)


def delete_files(*keys: str) -> None:
    for key in set(keys) - {""}:
        default_storage.delete(key)


def delete_asset_files(instance: MediaAsset, **kwargs: Any) -> None:
    """A `post_delete` receiver, so deleting a workspace deletes its files too."""
    keys = [instance.key, instance.playback_key, instance.poster_key]
    transaction.on_commit(lambda: delete_files(*keys), robust=True)
