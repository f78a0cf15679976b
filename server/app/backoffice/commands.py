from collections.abc import Awaitable, Callable
from typing import Annotated, TypeVar

import typer

from app.backoffice import operators
from app.core.commands import run_in_transaction

ResultT = TypeVar("ResultT")

cli = typer.Typer(no_args_is_help=True, help="Manage the back office's accounts.")


def call_service(function: Callable[..., Awaitable[ResultT]], *args: str) -> ResultT:
    """Run `function(session, *args)` in a transaction, or exit with the cause of its refusal."""
    try:
        return run_in_transaction(function, *args)
    except operators.OperatorAccountError as error:
        raise SystemExit(f"Error: {error}") from None


def prompt_for_password() -> str:
    """A password is never an argument, which the shell's history and `ps` would show."""
    return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))


@cli.command("create")
def create_operator(
    username: str, name: Annotated[str, typer.Option(help="Shown beside each of their actions.")]
) -> None:
    """Create an account. Prompts for its password."""
    call_service(operators.create_operator, username, name, prompt_for_password())
    typer.echo(f"Created {username}")


@cli.command("reset-password")
def reset_password(username: str) -> None:
    """Prompt for a new password, and end the account's sessions."""
    call_service(operators.reset_password, username, prompt_for_password())
    typer.echo(f"Reset the password of {username}")


@cli.command("disable")
def disable_operator(username: str) -> None:
    """End the account's sessions and refuse its sign-in. Its recorded actions remain."""
    call_service(operators.disable_operator, username)
    typer.echo(f"Disabled {username}")


@cli.command("enable")
def enable_operator(username: str) -> None:
    """Allow a disabled account to sign in again."""
    call_service(operators.enable_operator, username)
    typer.echo(f"Enabled {username}")


@cli.command("list")
def list_operators() -> None:
    """Print each account's username, status and name."""
    for operator in call_service(operators.list_operators):
        status = "disabled" if operator.is_disabled else "enabled"
        typer.echo(f"{operator.username}\t{status}\t{operator.name}")
