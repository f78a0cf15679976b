import asyncio

import pytest
from typer.testing import CliRunner

from app.backoffice.operators import get_operator
from app.cli import cli
from tests.backoffice.browser import PASSWORD


@pytest.fixture(autouse=True)
def database_environment(app, settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", str(settings.database_url))


async def run_command(*args, password=PASSWORD):
    """Run in a thread, because a command starts an event loop of its own."""
    typed_input = f"{password}\n{password}\n"
    return await asyncio.to_thread(CliRunner().invoke, cli, ["operators", *args], typed_input)


async def test_created_operator_can_sign_in(browser):
    await run_command("create", "Meera", "--name", "Meera Shah")

    await browser.sign_in("meera")

    assert await browser.is_signed_in()


async def test_password_is_stored_as_an_argon2_hash(call_service):
    await run_command("create", "meera", "--name", "Meera Shah")

    assert (await call_service(get_operator, "meera")).password_hash.startswith("$argon2id$")


@pytest.mark.parametrize(
    ("username", "name", "password", "expected"),
    [
        ("PRIYA", "Priya", PASSWORD, "username 'priya' already exists"),
        ("meera shah", "Meera", PASSWORD, "username must be"),
        ("meera", " ", PASSWORD, "name must be 1 to 100"),
        ("meera", "Meera", "short", "password must be at least 12"),
    ],
)
async def test_create_names_the_invalid_value(browser, username, name, password, expected):
    result = await run_command("create", username, "--name", name, password=password)

    assert expected in result.output


async def test_reset_sets_the_new_password(browser):
    await run_command("reset-password", "priya", password="a different password")

    await browser.sign_in("priya", "a different password")

    assert await browser.is_signed_in()


@pytest.mark.parametrize("command", ["reset-password", "disable"])
async def test_command_ends_open_sessions(operator, command):
    await run_command(command, "priya")

    assert not await operator.is_signed_in()


async def test_disabled_operator_cannot_sign_in(browser):
    await run_command("disable", "priya")

    assert (await browser.sign_in("priya")).status_code == 400


async def test_enabled_operator_can_sign_in_again(browser):
    await run_command("disable", "priya")
    await run_command("enable", "priya")

    await browser.sign_in("priya")

    assert await browser.is_signed_in()


async def test_unknown_username_fails():
    assert (await run_command("disable", "nobody")).exit_code == 1


async def test_list_prints_each_account(browser):
    assert (await run_command("list")).output == "priya\tenabled\tPriya Nair\n"
