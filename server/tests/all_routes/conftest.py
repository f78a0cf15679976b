import pytest

from tests.support.operations import prepare_request


@pytest.fixture
async def valid_request(operation, mistri, dealer):
    return await prepare_request(operation, mistri, dealer)
