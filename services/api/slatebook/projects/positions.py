"""The order of cards within a status column, kept as fractional indexes."""

from fractional_indexing import generate_key_between, generate_n_keys_between

from slatebook.projects.models import MAX_POSITION_LENGTH, Project, ProjectQuerySet


def allocate_position(project: Project, *, after: Project | None) -> str:
    """Return a position below `after`, or at the top if `after` is not in the project's column.

    A position grows by one character for every 5 drops into the same gap, so no other row is
    written until a gap has taken about 4,000 drops. The caller must hold the board lock.
    """
    column = Project.objects.filter(workspace_id=project.workspace_id, status=project.status)
    position = compute_position(column, project=project, after=after)
    if len(position) > MAX_POSITION_LENGTH:
        renumber_column(column)
        position = compute_position(column, project=project, after=after)
    return position


def compute_position(column: ProjectQuerySet, *, project: Project, after: Project | None) -> str:
    positions = column.order_by("position").values_list("position", flat=True)
    lower = positions.filter(id=after.id).first() if after else None
    upper = positions.exclude(id=project.id).filter(position__gt=lower or "").first()
    return str(generate_key_between(lower, upper))


def renumber_column(column: ProjectQuerySet) -> None:
    projects = list(column.order_by("position", "id").only("id"))
    positions = generate_n_keys_between(None, None, len(projects))
    for project, position in zip(projects, positions, strict=True):
        project.position = position
    Project.objects.bulk_update(projects, ["position"], batch_size=500)
