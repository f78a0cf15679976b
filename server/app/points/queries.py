from uuid import UUID

from sqlmodel import and_, bindparam, col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import RowDict, fetch_rows, select_columns
from app.core.pagination import PageQuery, fetch_page, paginate_newest_first
from app.orders.models import Order, OrderLine
from app.points.models import PointTransaction, Wallet
from app.points.rules import get_tier_rule
from app.points.schemas import TransactionPage, WalletPublic
from app.redemptions.models import Redemption

SELECT_WALLET = select_columns(Wallet.balance, Wallet.lifetime_points).where(
    col(Wallet.user_id) == bindparam("user_id")
)

SELECT_TRANSACTION_PAGE = paginate_newest_first(
    select_columns(
        PointTransaction.id,
        PointTransaction.type,
        PointTransaction.points,
        PointTransaction.created_at,
        PointTransaction.order_id,
        PointTransaction.redemption_id,
        PointTransaction.reason,
        Order.order_number,
        Order.line_count,
        Order.total_quantity_kg,
        OrderLine.product_line,
        Redemption.kind,
        Redemption.rupees,
    )
    .outerjoin_from(PointTransaction, Order, col(Order.id) == PointTransaction.order_id)
    .outerjoin(OrderLine, and_(OrderLine.order_id == Order.id, OrderLine.line_index == 0))
    .outerjoin(Redemption, col(Redemption.id) == PointTransaction.redemption_id)
    .where(col(PointTransaction.user_id) == bindparam("user_id")),
    PointTransaction.sequence_number,
)


def build_wallet(row: RowDict) -> WalletPublic:
    return WalletPublic(**row, tier=get_tier_rule(row["lifetime_points"]).tier)


def build_transaction_fields(row: RowDict) -> RowDict:
    return {
        **row,
        "order": row if row["order_id"] else None,
        "redemption": row if row["redemption_id"] else None,
    }


async def get_wallet(session: AsyncSession, user_id: UUID) -> WalletPublic:
    [row] = await fetch_rows(session, SELECT_WALLET, user_id=user_id)
    return build_wallet(row)


async def list_transactions(
    session: AsyncSession, user_id: UUID, query: PageQuery
) -> TransactionPage:
    rows, next_cursor = await fetch_page(session, SELECT_TRANSACTION_PAGE, query, user_id=user_id)
    items = [build_transaction_fields(row) for row in rows]
    return TransactionPage.model_validate({"items": items, "next_cursor": next_cursor})
