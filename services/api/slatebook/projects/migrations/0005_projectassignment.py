from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("projects", "0004_backfill_contact_fields")]

    operations = [
        # The table exists as the automatic through table of `Project.assignees`.
        migrations.SeparateDatabaseAndState(
            state_operations=[
                migrations.CreateModel(
                    name="ProjectAssignment",
                    fields=[
                        (
                            "id",
                            models.BigAutoField(
                                auto_created=True,
                                primary_key=True,
                                serialize=False,
                                verbose_name="ID",
                            ),
                        ),
                        (
                            "project",
                            models.ForeignKey("projects.project", models.CASCADE, related_name="+"),
                        ),
                        (
                            "member",
                            models.ForeignKey(
                                "workspaces.member", models.CASCADE, related_name="+"
                            ),
                        ),
                    ],
                    options={
                        "db_table": "projects_project_assignees",
                        "unique_together": {("project", "member")},
                    },
                ),
                migrations.AlterField(
                    model_name="project",
                    name="assignees",
                    field=models.ManyToManyField(
                        related_name="+",
                        through="projects.ProjectAssignment",
                        to="workspaces.member",
                    ),
                ),
            ]
        ),
        migrations.AddIndex(
            model_name="projectassignment",
            index=models.Index(fields=["member", "project"], name="projects_assignment_member_idx"),
        ),
    ]
