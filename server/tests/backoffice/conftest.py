import pytest
from pwdlib.hashers.argon2 import Argon2Hasher

from app.backoffice.operators import create_operator, password_hasher
from tests.backoffice.browser import PASSWORD, Browser


@pytest.fixture(autouse=True)
def fast_password_hashing(monkeypatch):
    hasher = Argon2Hasher(time_cost=1, memory_cost=8, parallelism=1)
    monkeypatch.setattr(password_hasher, "current_hasher", hasher)


@pytest.fixture
async def browser(app, call_service):
    """Signed out. The account "priya" exists."""
    await call_service(create_operator, "priya", "Priya Nair", PASSWORD)
    async with Browser(app) as signed_out_browser:
        yield signed_out_browser


@pytest.fixture
async def operator(browser):
    await browser.sign_in("priya")
    return browser


@pytest.fixture
async def second_operator(app, call_service):
    await call_service(create_operator, "arun", "Arun Rao", PASSWORD)
    async with Browser(app) as second_browser:
        await second_browser.sign_in("arun")
        yield second_browser
