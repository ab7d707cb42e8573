from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.permission_table import RequestParts, RouteCase
from slatebook.funnels.tests.factories import create_owned_funnel, create_owned_opportunity

FUNNELS = "funnels"


def build_funnel_create_request(member):
    body = {"name": "Weddings", "stageNames": ["New enquiry"], "defaultOwnerId": member.id}
    return RequestParts(body=body)


def build_funnel_request(member):
    return RequestParts({"id": create_owned_funnel(member).id}, {"defaultOwnerId": member.id})


def build_reorder_request(member):
    funnel = create_owned_funnel(member)
    stage_ids = [stage.id for stage in funnel.stages.reverse()]
    return RequestParts({"id": funnel.id}, {"stageIds": stage_ids})


def build_stage_create_request(member):
    return RequestParts(body={"funnelId": create_owned_funnel(member).id, "name": "Contract"})


def build_stage_request(member):
    return RequestParts({"id": create_owned_funnel(member).stages.first().id}, {"name": "New"})


def build_opportunity_create_request(member):
    stage = create_owned_funnel(member).stages.last()
    contact = create_owned_contact(member)
    return RequestParts(
        body={"funnelId": stage.funnel_id, "stageId": stage.id, "contactId": contact.id}
    )


def build_opportunity_request(member):
    return RequestParts({"id": create_owned_opportunity(member).id})


def build_opportunity_update_request(member):
    opportunity = create_owned_opportunity(member)
    return RequestParts({"id": opportunity.id}, {"stageId": opportunity.funnel.stages.last().id})


def create_opportunity_case(method, suffix="", build_request=build_opportunity_request):
    path = f"/opportunities/{{id}}{suffix}"
    return RouteCase(method, path, FUNNELS, build_request, is_record_scoped=True)


CASES = [
    RouteCase("GET", "/funnels", FUNNELS),
    RouteCase("POST", "/funnels", FUNNELS, build_funnel_create_request),
    RouteCase("GET", "/funnels/{id}", FUNNELS, build_funnel_request),
    RouteCase("PATCH", "/funnels/{id}", FUNNELS, build_funnel_request),
    RouteCase("DELETE", "/funnels/{id}", FUNNELS, build_funnel_request),
    RouteCase("GET", "/funnels/{id}/board", FUNNELS, build_funnel_request),
    RouteCase("POST", "/funnels/{id}/reorder-stages", FUNNELS, build_reorder_request),
    RouteCase("POST", "/stages", FUNNELS, build_stage_create_request),
    RouteCase("PATCH", "/stages/{id}", FUNNELS, build_stage_request),
    RouteCase("DELETE", "/stages/{id}", FUNNELS, build_stage_request),
    RouteCase("GET", "/opportunities", FUNNELS),
    RouteCase("GET", "/opportunities/totals", FUNNELS),
    RouteCase(
        "POST",
        "/opportunities",
        FUNNELS,
        build_opportunity_create_request,
        scoped_body_fields=("contactId",),
    ),
    create_opportunity_case("GET"),
    create_opportunity_case("PATCH", build_request=build_opportunity_update_request),
    create_opportunity_case("DELETE"),
    create_opportunity_case("POST", "/win"),
    create_opportunity_case("POST", "/lose"),
    create_opportunity_case("POST", "/reopen"),
]
