from uuid import UUID, uuid4

from sqlmodel import update

from app.points.models import Wallet
from app.points.service import adjust_points
from tests.support.client import read_json

BANK_DETAILS = {
    "accountHolder": "Ramesh Kumar",
    "accountNumber": "001234564821",
    "ifsc": "SBIN0001234",
}


async def get_balance(client):
    return (await client.get_json("/wallet"))["balance"]


async def list_ledger(client):
    """Return (type, points) of each transaction, newest first."""
    return [(row["type"], row["points"]) for row in await client.list_items("/wallet/transactions")]


async def add_balance(session, client, points):
    await adjust_points(session, UUID(client.user_id), points, "Opening balance")


async def set_lifetime_points(session, client, points):
    statement = update(Wallet).where(Wallet.user_id == UUID(client.user_id))
    await session.exec(statement.values(lifetime_points=points))


async def post_redemption(client, points, key=None, **overrides):
    body = {"kind": "bank_transfer", "points": points, "details": BANK_DETAILS, **overrides}
    headers = {"Idempotency-Key": key or str(uuid4())}
    return await client.post("/redemptions", json=body, headers=headers)


async def create_redemption(client, points, **overrides):
    return read_json(await post_redemption(client, points, **overrides))


async def get_redemption(client, redemption):
    return await client.get_json(f"/redemptions/{redemption['id']}")
