import re

from fastapi import APIRouter, Response
from sqlmodel import select

from app.backoffice.context import PageContextDep
from app.backoffice.rendering import BASE_PATH, redirect_to
from app.core.errors import InvalidValueError
from app.core.inputs import INVISIBLE_CHARACTERS, normalize_phone
from app.orders.models import Order
from app.orders.search import parse_order_number
from app.users.models import User

# A longer number is treated as a mistyped phone number.
MAX_ORDER_NUMBER = 99_999_999
ORDER_NUMBER_SEPARATORS = re.compile(r"number|no|[\s,.:]", re.IGNORECASE)

router = APIRouter()


def read_phone(search: str) -> str | None:
    try:
        return normalize_phone(search)
    except InvalidValueError:
        return None


def read_order_number(search: str) -> int | None:
    compact_search = ORDER_NUMBER_SEPARATORS.sub("", INVISIBLE_CHARACTERS.sub("", search))
    order_number = parse_order_number(compact_search)
    return order_number if order_number and order_number <= MAX_ORDER_NUMBER else None


@router.get("/search")
async def find_record(context: PageContextDep, q: str = "") -> Response:
    session = context.session
    phone, order_number = read_phone(q), read_order_number(q)
    if phone and (user_id := await session.scalar(select(User.id).filter_by(phone=phone))):
        return redirect_to(f"{BASE_PATH}/accounts/{user_id}")
    if order_number and await session.scalar(select(Order.id).filter_by(order_number=order_number)):
        return redirect_to(f"{BASE_PATH}/orders/{order_number}")
    return await context.render_page(
        "search.html", search=q.strip(), phone=phone, order_number=order_number
    )
