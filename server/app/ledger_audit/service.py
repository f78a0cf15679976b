from dataclasses import dataclass
from uuid import UUID

from sqlmodel import func
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import fetch_rows, select_columns
from app.ledger_audit.checks import CHECKS

MAX_SAMPLE_SIZE = 20


@dataclass(frozen=True)
class Finding:
    description: str
    violation_count: int
    sample_ids: list[UUID]


async def list_findings(session: AsyncSession) -> list[Finding]:
    """Return a finding for each violated invariant. It writes nothing and locks no row."""
    findings = []
    for description, select_violations in CHECKS.items():
        [id_column] = select_violations.subquery().columns
        rows = await fetch_rows(
            session,
            select_columns(id_column.label("id"), func.count().over().label("violation_count"))
            .order_by(id_column)
            .limit(MAX_SAMPLE_SIZE),
        )
        if rows:
            sample_ids = [row["id"] for row in rows]
            findings.append(Finding(description, rows[0]["violation_count"], sample_ids))
    return findings
