import pytest

from tests.support.points import add_balance


@pytest.fixture(autouse=True)
async def opening_balance(mistri, call_service):
    await call_service(add_balance, mistri, 1000)
