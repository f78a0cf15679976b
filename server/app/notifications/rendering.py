from babel.numbers import format_decimal
from sqlmodel import case, col

from app.core.database import RowDict, select_columns
from app.notifications.models import Notification
from app.notifications.schemas import NotificationPublic
from app.notifications.texts import TEMPLATES, TERMS
from app.orders.models import Order
from app.redemptions.models import Redemption
from app.users.models import USER_DISPLAY_NAME, Language, User

NUMBER_LOCALE = "en_IN"

COUNTERPARTY_ID = case(
    (col(Order.dealer_id) == Notification.user_id, col(Order.requester_id)),
    else_=col(Order.dealer_id),
)
SELECT_NOTIFICATIONS = (
    select_columns(
        Notification.id,
        Notification.type,
        Notification.order_id,
        Notification.redemption_id,
        Notification.points,
        Notification.tier,
        Notification.is_read,
        Notification.created_at,
        Order.order_number,
        Order.total_quantity_kg,
        USER_DISPLAY_NAME.label("counterparty_name"),
        Redemption.kind,
        Redemption.rupees,
    )
    .outerjoin_from(Notification, Order, col(Order.id) == Notification.order_id)
    .outerjoin(User, col(User.id) == COUNTERPARTY_ID)
    .outerjoin(Redemption, col(Redemption.id) == Notification.redemption_id)
)


def build_placeholders(row: RowDict, terms: dict[str, str]) -> dict[str, str]:
    placeholders = {}
    if row["order_id"]:
        quantity = format_decimal(row["total_quantity_kg"], locale=NUMBER_LOCALE)
        placeholders["order_number"] = str(row["order_number"])
        placeholders["name"] = row["counterparty_name"] or terms["deleted_user"]
        placeholders["quantity"] = f"{quantity} {terms['kg']}"
    if row["redemption_id"]:
        rupees = format_decimal(row["rupees"], "#,##,##0.00", NUMBER_LOCALE)
        placeholders["rupees"] = rupees.removesuffix(".00")
        placeholders["kind"] = terms[row["kind"]]
    if row["points"] is not None:
        placeholders["points"] = format_decimal(row["points"], "+#,##,##0;-#", NUMBER_LOCALE)
    if row["tier"]:
        placeholders["tier"] = terms[row["tier"]]
    return placeholders


def render_notification(row: RowDict, language: Language) -> NotificationPublic:
    """Render a row of SELECT_NOTIFICATIONS."""
    title, body = TEMPLATES[language][row["type"]]
    placeholders = build_placeholders(row, TERMS[language])
    return NotificationPublic(
        **row, title=title.format_map(placeholders), body=body.format_map(placeholders)
    )
