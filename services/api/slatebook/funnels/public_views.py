"""The public lead form's pages. They use no cookie or script, and any site may frame them."""

from typing import Any, cast

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase, HttpResponseRedirect
from django.shortcuts import get_object_or_404, render
from django.urls import reverse
from django.utils.decorators import method_decorator
from django.views import View
from django.views.decorators.clickjacking import xframe_options_exempt
from django.views.decorators.csrf import csrf_exempt

from slatebook.core.throttling import IpRateThrottle
from slatebook.funnels.forms import LeadForm
from slatebook.funnels.models import Funnel
from slatebook.funnels.submissions import Submission, SubmissionLimitError, submit_lead_form

HONEYPOT_FIELD = "homepage"
# Above the percent-encoded size of a form whose fields are all full.
MAX_BODY_BYTES = 64 * 1024
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; font-src 'self'; img-src data:; form-action 'self'"
)
INVALID_ALERT = "Your enquiry isn’t sent yet. Check the marked fields."
RATE_LIMIT_ALERT = "We’ve had too many enquiries just now, so yours isn’t sent. Try again later."
BODY_SIZE_ALERT = "That was too long to send. Go back and shorten your message."


class LeadFormThrottle(IpRateThrottle):
    scope = "lead-form"

    def get_rate(self) -> str:
        return str(settings.PUBLIC_FORM_RATE_PER_IP)


# There is no session, so a cross-site POST gains no authority that a direct one lacks.
@method_decorator([csrf_exempt, xframe_options_exempt], name="dispatch")
class FunnelPageView(View):
    """Resolves `self.funnel` from the slug, or renders the form's 404 page."""

    funnel: Funnel

    def dispatch(self, request: HttpRequest, slug: str) -> HttpResponseBase:
        try:
            funnels = Funnel.objects.select_related("workspace")
            self.funnel = get_object_or_404(
                funnels, form_slug=slug, workspace__is_pending_deletion=False
            )
            response = super().dispatch(request)
        except Http404:
            response = render(request, "funnels/not_found.html", status=404)
        response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
        return response

    def render_page(self, template_name: str, *, status: int = 200, **context: Any) -> HttpResponse:
        context |= {"business_name": self.funnel.workspace.name, "slug": self.funnel.form_slug}
        return render(self.request, template_name, context, status=status)


class LeadFormView(FunnelPageView):
    def get(self, request: HttpRequest) -> HttpResponse:
        return self.render_form(self.create_form())

    def post(self, request: HttpRequest) -> HttpResponse:
        if int(request.META.get("CONTENT_LENGTH") or 0) > MAX_BODY_BYTES:
            return self.render_form(self.create_form(), status=413, alert=BODY_SIZE_ALERT)
        if request.POST.get(HONEYPOT_FIELD):
            return self.redirect_to_thanks()
        form = self.create_form(request.POST)
        if not form.is_valid():
            form.focus_first_error()
            return self.render_form(form, status=400, alert=INVALID_ALERT)
        # The throttle reads only headers, which Django's and DRF's requests share.
        if not LeadFormThrottle().allow_request(cast(Any, request), cast(Any, self)):
            return self.render_form(form, status=429, alert=RATE_LIMIT_ALERT)
        try:
            submit_lead_form(funnel=self.funnel, submission=Submission(**form.cleaned_data))
        except SubmissionLimitError:
            return self.render_form(form, status=429, alert=RATE_LIMIT_ALERT)
        return self.redirect_to_thanks()

    def create_form(self, data: Any = None) -> LeadForm:
        return LeadForm(data, phone_region=self.funnel.workspace.phone_region)

    def render_form(self, form: LeadForm, *, status: int = 200, alert: str = "") -> HttpResponse:
        return self.render_page(
            "funnels/form.html",
            status=status,
            form=form,
            alert=alert,
            honeypot_field=HONEYPOT_FIELD,
        )

    def redirect_to_thanks(self) -> HttpResponse:
        url = reverse("lead-form-thanks", args=[self.funnel.form_slug])
        return HttpResponseRedirect(url, status=303)


class ThanksView(FunnelPageView):
    def get(self, request: HttpRequest) -> HttpResponse:
        return self.render_page("funnels/thanks.html")
