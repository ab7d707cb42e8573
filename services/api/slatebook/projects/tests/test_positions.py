from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection
from fractional_indexing import generate_key_between
from hypothesis import given
from hypothesis import strategies as st

from slatebook.core.tests.api_client import create_client, get_result_ids
from slatebook.projects import positions
from slatebook.projects.models import Project
from slatebook.projects.services import move_project
from slatebook.projects.tests.factories import create_owned_project
from slatebook.workspaces.tests.factories import OwnerFactory


def create_column(owner, titles, status="booked"):
    projects = [create_owned_project(owner, title=title, status=status) for title in titles[::-1]]
    return projects[::-1]


def get_titles(owner, status="booked"):
    column = Project.objects.filter(workspace=owner.workspace, status=status)
    return "".join(column.order_by("position", "id").values_list("title", flat=True))


def test_dropped_card_keeps_its_position_on_every_device(owner_client, owner):
    first, second = create_column(owner, "AB")
    (dropped,) = create_column(owner, "D", status="inquiry")
    owner_client.post(f"/projects/{dropped.id}/move", {"status": "booked", "afterId": first.id})
    owner_client.patch(f"/projects/{second.id}", {"notes": "Bring the drone."})
    expected_ids = [str(project.id) for project in (first, dropped, second)]
    for client in (owner_client, create_client(OwnerFactory(workspace=owner.workspace))):
        assert get_result_ids(client.get("/projects?status=booked")) == expected_ids


def test_drop_below_a_card_that_has_left_the_column_goes_to_the_top(owner):
    _, dropped = create_column(owner, "AD")
    (departed,) = create_column(owner, "X", status="editing")
    move_project(project=dropped, actor=owner, status="booked", after=departed)
    assert get_titles(owner) == "DA"


@given(moves=st.lists(st.tuples(st.integers(0, 2), st.integers(0, 2)), max_size=6))
def test_moves_match_the_same_moves_on_a_list(db, moves):
    owner = OwnerFactory()
    expected = create_column(owner, "ABC")
    for source_index, target_index in moves:
        project = expected.pop(source_index)
        after = expected[target_index - 1] if target_index else None
        expected.insert(target_index, project)
        move_project(project=project, actor=owner, status="booked", after=after)
    assert get_titles(owner) == "".join(project.title for project in expected)


@pytest.mark.parametrize("narrowed_index", [0, 1], ids=["upwards", "downwards"])
def test_move_writes_no_other_project_after_3900_drops_into_one_gap(owner, narrowed_index):
    first, second, dropped = create_column(owner, "ABD")
    bounds = [first.position, second.position]
    for _ in range(3900):
        bounds[narrowed_index] = generate_key_between(*bounds)
    for project, position in zip((first, second), bounds, strict=True):
        Project.objects.filter(id=project.id).update(position=position)
    move_project(project=dropped, actor=owner, status="booked", after=first)
    others = Project.objects.exclude(id=dropped.id).order_by("position")
    assert [project.position for project in others] == bounds
    assert get_titles(owner) == "ADB"


def test_exhausted_gap_renumbers_the_column_in_order(owner, monkeypatch):
    monkeypatch.setattr(positions, "MAX_POSITION_LENGTH", 3)
    first, second, third, _ = create_column(owner, "ABCD")
    for project in [third, second] * 10:
        moved = move_project(project=project, actor=owner, status="booked", after=first)
        assert len(moved.position) <= 3
    assert get_titles(owner) == "ABCD"


def test_concurrent_drops_into_one_gap_get_distinct_positions(transactional_db, owner):
    def drop_project(project):
        try:
            return move_project(project=project, actor=owner, status="editing").position
        finally:
            connection.close()

    with ThreadPoolExecutor(6) as executor:
        assigned_positions = set(executor.map(drop_project, create_column(owner, "ABCDEF")))
    assert len(assigned_positions) == 6
