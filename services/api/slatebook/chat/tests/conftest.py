import pytest

from slatebook.chat.tests.factories import create_link


@pytest.fixture
def link(owner):
    return create_link(owner, email="amara@example.com", phone="+447700900123")
