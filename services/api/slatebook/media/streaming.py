"""The Starlette routes that move video bytes. They hold no Django thread while a client is slow."""

import asyncio
import os
from collections.abc import Awaitable, Callable
from typing import IO, Any

from django.conf import settings
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import TemporaryUploadedFile
from starlette.concurrency import run_in_threadpool
from starlette.middleware import Middleware
from starlette.middleware.cors import CORSMiddleware
from starlette.requests import ClientDisconnect, Request
from starlette.responses import FileResponse, JSONResponse, RedirectResponse, Response
from starlette.routing import Route

from slatebook.core.errors import ApiError, build_error_envelope
from slatebook.media.errors import ErrorCode, RejectedVideoError
from slatebook.media.models import MediaAsset
from slatebook.media.playback import FILE_PATH_PREFIX
from slatebook.media.signed_urls import verify_signed_url
from slatebook.media.uploads import (
    check_upload_size,
    complete_upload,
    get_uploadable_asset,
    reject_upload,
)
from slatebook.realtime.database import run_with_database

UPLOAD_IDLE_TIMEOUT_SECONDS = 120
S3_MAX_PRESIGNED_SECONDS = 7 * 24 * 60 * 60

Endpoint = Callable[[Request], Awaitable[Response]]


async def receive_upload(request: Request) -> Response:
    verify_signed_url(request.scope["path"], request.query_params)
    asset = await run_with_database(get_uploadable_asset, request.path_params["asset_id"])
    try:
        if "content-length" in request.headers:
            check_upload_size(asset, int(request.headers["content-length"]))
        with TemporaryUploadedFile("video", asset.mime, asset.size_bytes, None) as file:
            await write_body(request, file, asset=asset)
            await run_with_database(complete_upload, asset=asset, file=file)
    except RejectedVideoError as error:
        await run_with_database(reject_upload, asset=asset, error_code=error.code)
        raise
    return Response(status_code=204)


async def write_body(request: Request, file: IO[bytes], *, asset: MediaAsset) -> None:
    """Copy the body to `file`, stopping at the first chunk past the asset's declared size."""
    chunks, byte_count = request.stream(), 0
    try:
        while chunk := await asyncio.wait_for(anext(chunks), UPLOAD_IDLE_TIMEOUT_SECONDS):
            byte_count += len(chunk)
            if byte_count > asset.size_bytes:
                break
            await run_in_threadpool(file.write, chunk)
    except (ClientDisconnect, TimeoutError) as error:
        raise RejectedVideoError(
            ErrorCode.UPLOAD_INCOMPLETE, f"The upload stopped after {byte_count} bytes."
        ) from error
    check_upload_size(asset, byte_count)


async def serve_file(request: Request) -> Response:
    remaining_seconds = verify_signed_url(request.scope["path"], request.query_params)
    key = request.path_params["key"]
    # A mov is served only when it holds H.264 and AAC, and some browsers refuse its own type.
    content_type = "image/jpeg" if key.endswith(".jpg") else "video/mp4"
    headers = {
        "Cache-Control": f"private, max-age={remaining_seconds}",
        "X-Content-Type-Options": "nosniff",
        "X-Robots-Tag": "noindex",
    }
    if settings.S3_BUCKET:
        url = await run_in_threadpool(build_presigned_url, key, content_type, remaining_seconds)
        return RedirectResponse(url, headers=headers)
    path = default_storage.path(key)
    if not await run_in_threadpool(os.path.isfile, path):
        raise ApiError(status=404, code="not_found", message="The file has been deleted.")
    return FileResponse(path, media_type=content_type, headers=headers)


def build_presigned_url(key: str, content_type: str, lifetime_seconds: int) -> str:
    s3_storage: Any = default_storage
    expire = min(lifetime_seconds, S3_MAX_PRESIGNED_SECONDS)
    return str(s3_storage.url(key, {"ResponseContentType": content_type}, expire=expire))


def create_route(path: str, endpoint: Endpoint, *, method: str) -> Route:
    """Give `endpoint` the error envelope and the CORS policy that Django gives its views."""

    async def handle_request(request: Request) -> Response:
        if request.method == "OPTIONS":
            return Response(status_code=204, headers={"Allow": f"{method}, OPTIONS"})
        try:
            return await endpoint(request)
        except ApiError as error:
            return JSONResponse(build_error_envelope(error), error.status_code)

    cors = Middleware(
        CORSMiddleware,
        allow_origins=settings.CORS_ALLOWED_ORIGINS,
        allow_methods=[method],
        allow_headers=[*settings.CORS_ALLOW_HEADERS, "range"],
        expose_headers=["content-range"],
    )
    return Route(path, handle_request, methods=[method, "OPTIONS"], middleware=[cors])


def create_media_routes() -> list[Route]:
    return [
        create_route("/media/{asset_id:uuid}/upload", receive_upload, method="PUT"),
        create_route(FILE_PATH_PREFIX + "{key:path}", serve_file, method="GET"),
    ]
