import asyncio

import typer

from app.core.database import open_database
from app.core.error_handlers import DATABASE_UNAVAILABLE_ERRORS
from app.core.settings import DatabaseSettings, load_settings
from app.ledger_audit.service import Finding, list_findings


async def load_findings(settings: DatabaseSettings) -> list[Finding]:
    async with open_database(settings) as session_factory, session_factory() as session:
        return await list_findings(session)


def format_finding(finding: Finding) -> str:
    lines = [f"{finding.description}: {finding.violation_count}", *map(str, finding.sample_ids)]
    if omitted_count := finding.violation_count - len(finding.sample_ids):
        lines.append(f"and {omitted_count} more")
    return "\n  ".join(lines)


def audit_ledger() -> None:
    """Check wallets, awards and redemptions against the ledger. Exit with 1 on any finding."""
    try:
        findings = asyncio.run(load_findings(load_settings(DatabaseSettings)))
    except DATABASE_UNAVAILABLE_ERRORS as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(f"Cannot read PostgreSQL at DATABASE_URL: {cause}") from None
    if findings:
        typer.echo("\n".join(map(format_finding, findings)))
        raise typer.Exit(code=1)
    typer.echo("The ledger is consistent.")
