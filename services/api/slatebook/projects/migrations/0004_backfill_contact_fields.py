from typing import Any

from django.db import migrations
from django.db.models import OuterRef, Subquery

from slatebook.contacts.search import build_search_tokens


def copy_contact_fields(apps: Any, schema_editor: Any) -> None:
    contact = apps.get_model("contacts.Contact").objects.filter(id=OuterRef("contact_id"))
    for label in ["projects.Project", "funnels.Opportunity"]:
        records = apps.get_model(label).objects
        records.update(contact_owner=Subquery(contact.values("owner_id")))
        records.filter(contact__deleted_at__isnull=False).update(is_contact_live=False)


def create_search_tokens(apps: Any, schema_editor: Any) -> None:
    token_model = apps.get_model("projects.ProjectSearchToken")
    projects = apps.get_model("projects.Project").objects.values_list(
        "id", "workspace_id", "title", "contact__full_name", "contact__company"
    )
    rows = []
    for project_id, workspace_id, title, name, company in projects:
        name_tokens = build_search_tokens(texts=[title, name], phone="")
        rows += [
            token_model(
                workspace_id=workspace_id,
                project_id=project_id,
                token=token,
                is_company=token not in name_tokens,
            )
            for token in name_tokens | build_search_tokens(texts=[company], phone="")
        ]
    token_model.objects.bulk_create(rows, batch_size=2000)


class Migration(migrations.Migration):
    dependencies = [
        ("funnels", "0002_copy_contact_fields"),
        ("projects", "0003_copy_contact_fields"),
    ]

    operations = [
        migrations.RunPython(copy_contact_fields, migrations.RunPython.noop),
        migrations.RunPython(create_search_tokens, migrations.RunPython.noop),
    ]
