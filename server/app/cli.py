"""Command line: python -m app.cli --help"""

import json
from pathlib import Path
from typing import Annotated

import typer

from app.app_factory import create_unconfigured_app
from app.backoffice.commands import cli as operators_cli
from app.ledger_audit.commands import audit_ledger

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

cli = typer.Typer(no_args_is_help=True, add_completion=False)
cli.command()(audit_ledger)
cli.add_typer(operators_cli, name="operators")


@cli.callback()
def describe_commands() -> None:
    """Maintenance commands of the Sariya Saathi server."""


@cli.command()
def export_openapi(
    check: Annotated[
        bool, typer.Option("--check", help="Write nothing; fail if the file is outdated.")
    ] = False,
) -> None:
    """Write openapi.json, from which the app's API types are generated."""
    document = json.dumps(create_unconfigured_app().openapi(), indent=2) + "\n"
    if not check:
        OPENAPI_PATH.write_text(document, newline="\n")
    elif not OPENAPI_PATH.exists() or OPENAPI_PATH.read_text() != document:
        raise SystemExit(f"{OPENAPI_PATH.name} is outdated: run `npm run generate:api`")


if __name__ == "__main__":
    cli()
