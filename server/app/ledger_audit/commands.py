import typer

from app.core.commands import run_in_transaction
from app.ledger_audit.service import Finding, list_findings


def format_finding(finding: Finding) -> str:
    lines = [f"{finding.description}: {finding.violation_count}", *map(str, finding.sample_ids)]
    if omitted_count := finding.violation_count - len(finding.sample_ids):
        lines.append(f"and {omitted_count} more")
    return "\n  ".join(lines)


def audit_ledger() -> None:
    """Check wallets, awards and redemptions against the ledger. Exit with 1 on any finding."""
    findings = run_in_transaction(list_findings)
    if findings:
        typer.echo("\n".join(map(format_finding, findings)))
        raise typer.Exit(code=1)
    typer.echo("The ledger is consistent.")
