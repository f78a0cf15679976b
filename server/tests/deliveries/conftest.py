import pytest


@pytest.fixture
async def order(create_order):
    return await create_order("dispatched")
