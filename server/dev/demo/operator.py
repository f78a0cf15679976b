import json
from pathlib import Path
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from app.backoffice.models import AuditEntry, OperatorAction
from app.backoffice.operators import create_operator, get_operator

# A JSON file, because the browser tests read it too.
LOGIN = json.loads(Path(__file__).with_suffix(".json").read_text())
USERNAME, PASSWORD = LOGIN["username"], LOGIN["password"]


async def create_demo_operator(session: AsyncSession) -> None:
    await create_operator(session, USERNAME, "Priya Nair", PASSWORD)


async def record_action(
    session: AsyncSession, action: OperatorAction, record_id: UUID, reason: str
) -> None:
    operator = await get_operator(session, USERNAME)
    session.add(
        AuditEntry(
            operator_id=operator.id,
            action=action,
            record_id=record_id,
            reason=reason,
            idempotency_key=str(uuid4()),
        )
    )


def format_operator_login(port: int) -> str:
    url = f"http://localhost:{port}/backoffice/"
    return f"Back office: {url} (username {USERNAME}, password {PASSWORD})"
