"""Development entry point: python -m dev"""

import asyncio
import shutil
from typing import Annotated

import typer
import uvicorn

from app.core.settings import load_settings
from dev.database import drop_database, prepare_database
from dev.demo.loader import load_demo_data
from dev.demo.operator import format_operator_login
from dev.demo.users import format_logins
from dev.gateways import DirectoryMediaStore
from dev.settings import SERVER_DIRECTORY, DevSettings


def main(
    reset: Annotated[bool, typer.Option("--reset", help="Drop the database first.")] = False,
    reload: Annotated[bool, typer.Option(help="Restart when a source file changes.")] = True,
    host: Annotated[str, typer.Option(help="The default lets a phone connect.")] = "0.0.0.0",
) -> None:
    """Serve the API with stand-in gateways and demo data. Reads DATABASE_URL and PORT."""
    settings = load_settings(DevSettings)
    if reset:
        drop_database(settings)
        shutil.rmtree(settings.get_media_directory(), ignore_errors=True)
    prepare_database(settings)
    # Async psycopg cannot run on the default event loop of Windows.
    with asyncio.Runner(loop_factory=asyncio.SelectorEventLoop) as runner:
        runner.run(load_demo_data(settings, DirectoryMediaStore(settings.get_media_directory())))
    typer.echo(format_logins())
    typer.echo(f"API: http://localhost:{settings.port}")
    typer.echo(format_operator_login(settings.port))
    uvicorn.run(
        "dev.app_factory:create_dev_app",
        factory=True,
        host=host,
        port=settings.port,
        loop="asyncio:SelectorEventLoop",
        reload=reload,
        reload_dirs=[str(SERVER_DIRECTORY / name) for name in ("app", "dev")] if reload else None,
        access_log=False,
    )


if __name__ == "__main__":
    typer.run(main)
