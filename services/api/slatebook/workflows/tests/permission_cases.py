from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.contacts.tests.permission_cases import CONTACTS
from slatebook.core.tests.permission_table import MEMBER, RequestParts, RouteCase
from slatebook.workflows.tests.factories import WorkflowFactory, create_failed_run


def build_create_request(member):
    return RequestParts(body={"name": "Follow-up"})


def build_workflow_request(member):
    return RequestParts({"id": WorkflowFactory(workspace=member.workspace).id}, {"name": "Nurture"})


def build_contact_request(member):
    workflow = WorkflowFactory(workspace=member.workspace)
    return RequestParts({"id": create_owned_contact(member).id}, {"workflowId": workflow.id})


def build_run_request(member):
    return RequestParts({"id": create_failed_run(create_owned_contact(member)).id})


CASES = [
    RouteCase("GET", "/workflows", MEMBER),
    RouteCase("POST", "/workflows", "settings", build_create_request),
    RouteCase("GET", "/workflows/{id}", MEMBER, build_workflow_request),
    RouteCase("PATCH", "/workflows/{id}", "settings", build_workflow_request),
    RouteCase("DELETE", "/workflows/{id}", "settings", build_workflow_request),
    *(
        RouteCase(method, path, CONTACTS, build_request, is_record_scoped=True)
        for method, path, build_request in [
            ("GET", "/contacts/{id}/workflow-runs", build_contact_request),
            ("POST", "/contacts/{id}/workflow-runs", build_contact_request),
            ("POST", "/workflow-runs/{id}/stop", build_run_request),
            ("POST", "/workflow-runs/{id}/retry", build_run_request),
        ]
    ),
]
