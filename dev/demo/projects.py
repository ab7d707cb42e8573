"""The demo's board: 19 projects, one of them overdue."""

from datetime import timedelta
from typing import Any, NamedTuple

import time_machine
from django.utils import timezone

from demo.studio import DemoStudio
from slatebook.projects.models import Project
from slatebook.projects.services import create_project, move_project


class ProjectRow(NamedTuple):
    title: str
    client_name: str
    type: str
    # Days from today.
    shoot_offset: int | None
    due_offset: int | None
    value_pounds: int
    assignee_names: str
    done_count: int


# The `ProjectRow` values of each column, from top to bottom.
ROWS_BY_STATUS: dict[str, list[tuple[Any, ...]]] = {
    "inquiry": [
        ("Chloe & Ravi wedding", "Chloe", "wedding", 96, 138, 5100, "Maya", 0),
        ("Moreau Cycles spring ad", "Felix", "commercial", 41, 62, 2400, "Jo", 0),
        ("Northgate partner profiles", "Daniel", "corporate", None, None, 1800, "Dev", 0),
        ("Tern Coffee origin story", "Sofia", "commercial", 55, None, 1600, "", 0),
    ],
    "booked": [
        ("Amara & Theo wedding", "Amara", "wedding", 11, 53, 4800, "Maya Dev", 0),
        ("Summit keynote reel", "Priya", "event", 17, 24, 2150, "Jo", 1),
        ("Harbour Gin launch", "Owen", "commercial", 23, 45, 7500, "Maya Jo", 0),
    ],
    "pre_production": [
        ("Fernhill brand film", "Lena", "corporate", 6, 31, 6200, "Dev", 1),
        ("Rowing club centenary", "Sam", "event", 9, 27, 1900, "Jo", 1),
    ],
    "shooting": [
        ("Atlas recruitment film", "Noor", "corporate", 0, 17, 5400, "Maya Dev Jo", 2),
    ],
    "editing": [
        ("Isla & Ben highlights", "Isla", "wedding", -38, -3, 3600, "Dev", 3),
        ("Kite app promo", "Tom", "commercial", -14, 7, 2800, "Maya", 2),
        ("Copperleaf spa tour", "Yusuf", "corporate", -8, 12, 3100, "Jo", 1),
    ],
    "delivered": [
        ("Brightwell gala film", "Grace", "event", -16, -5, 1750, "Maya Jo", 4),
        ("Kite founder interview", "Tom", "corporate", -22, -10, 950, "Maya", 4),
        ("Harbour Gin distillery tour", "Owen", "commercial", -27, -12, 1400, "Jo", 4),
        ("Atlas safety briefing", "Noor", "corporate", -33, -18, 1200, "Dev", 4),
        ("Fernhill show home", "Lena", "corporate", -36, -24, 1350, "Dev", 4),
        ("Hannah & Joel wedding", "Hannah", "wedding", -92, -50, 4400, "Maya Dev", 4),
    ],
}
DELIVERABLES_BY_TYPE = {
    "wedding": [
        "60-second teaser",
        "Ceremony, full length",
        "Speeches, full length",
        "8-minute highlight film",
    ],
    "corporate": ["Script and shot list", "Interviews", "2-minute film", "Captioned version"],
    "commercial": ["Storyboard", "Rough cut", "30-second master", "Vertical cut-downs"],
    "event": ["Running order", "Same-day teaser", "Talks, full length", "3-minute recap"],
}
NOTES_BY_TITLE = {
    "Amara & Theo wedding": "Barn ceremony at 13:00. Golden-hour portraits in the top field.",
    "Isla & Ben highlights": "Open on the drone pass over the loch. Music licence is cleared.",
    "Harbour Gin launch": "Bottle macros first, then the bar. Owen signs off the storyboard.",
    "Atlas recruitment film": "High-visibility vests and site passes from the gatehouse.",
}


def create_demo_projects(studio: DemoStudio) -> None:
    for status, rows in ROWS_BY_STATUS.items():
        for values in reversed(rows):
            row = ProjectRow(*values)
            advance_project(studio, create_inquiry(studio, row), status=status)


def create_inquiry(studio: DemoStudio, row: ProjectRow) -> Project:
    today = studio.workspace.get_today()
    shoot_date, due_date = (
        None if offset is None else today + timedelta(days=offset)
        for offset in (row.shoot_offset, row.due_offset)
    )
    contact = studio.contacts[row.client_name]
    return create_project(
        actor=studio.owner,
        contact=contact,
        title=row.title,
        type=row.type,
        shoot_date=shoot_date,
        due_date=due_date,
        value_minor=row.value_pounds * 100,
        assignees=[studio.members[name] for name in row.assignee_names.split()],
        deliverables=[
            {"text": text, "done": index < row.done_count}
            for index, text in enumerate(DELIVERABLES_BY_TYPE[row.type])
        ],
        notes=NOTES_BY_TITLE.get(row.title, ""),
        created_at=contact.created_at + timedelta(hours=1),
    )


def advance_project(studio: DemoStudio, project: Project, *, status: str) -> None:
    """Move the project through each status up to `status`, at even intervals since its creation."""
    statuses = Project.Status.values[1 : Project.Status.values.index(status) + 1]
    interval = (timezone.now() - project.created_at) / (len(statuses) + 1)
    actor = project.assignees.order_by("name").first() or studio.owner
    for step, next_status in enumerate(statuses, start=1):
        with time_machine.travel(project.created_at + interval * step):
            move_project(project=project, actor=actor, status=next_status)
