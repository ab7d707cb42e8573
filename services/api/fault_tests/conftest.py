import pytest

from fault_tests.deployment import Deployment
from fault_tests.device import Device


@pytest.fixture(scope="session")
def shared_deployment(tmp_path_factory):
    deployment = Deployment(tmp_path_factory.mktemp("deployment"))
    try:
        deployment.initialize_database()
        yield deployment
    finally:
        deployment.stop()


@pytest.fixture
def deployment(shared_deployment):
    shared_deployment.start()
    return shared_deployment


@pytest.fixture
def device(deployment):
    """The signed-in owner of a new workspace."""
    device = Device(deployment)
    yield device
    device.client.close()
