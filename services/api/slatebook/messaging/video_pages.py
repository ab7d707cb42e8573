"""The public page behind a `VideoLink`. Each visit signs fresh media URLs."""

from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.shortcuts import get_object_or_404, render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from slatebook.core.throttling import IpRateThrottle
from slatebook.core.views import render_throttle_notice
from slatebook.media.playback import build_playback_url, build_poster_url
from slatebook.messaging.models import VideoLink


class VideoPageThrottle(IpRateThrottle):
    scope = "video-page"
    rate = "120/minute"


def get_live_link(token: str) -> VideoLink:
    links = VideoLink.objects.select_related("media_asset", "contact__workspace")
    return get_object_or_404(links, token=token, contact__deleted_at=None)


@require_safe
@never_cache
def render_video_page(request: HttpRequest, token: str) -> HttpResponse:
    if not VideoPageThrottle().allow_django_request(request):
        return render_throttle_notice(request)
    link = get_live_link(token)
    context = {
        "business_name": link.contact.workspace.name,
        "playback_url": build_playback_url(link.media_asset),
        "poster_url": build_poster_url(link.media_asset),
    }
    response = render(request, "messaging/video.html", context)
    response["X-Robots-Tag"] = "noindex"
    return response


@require_safe
@never_cache
def redirect_to_poster(request: HttpRequest, token: str) -> HttpResponse:
    if not VideoPageThrottle().allow_django_request(request):
        return render_throttle_notice(request)
    return HttpResponseRedirect(build_poster_url(get_live_link(token).media_asset))
