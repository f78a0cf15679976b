from functools import partial
from uuid import UUID

from fastapi import APIRouter, Response
from pydantic import Field
from sqlmodel.ext.asyncio.session import AsyncSession

from app.backoffice.actions import ActionHandler, ActionHandlers, RecordChangedError
from app.backoffice.audit import list_history
from app.backoffice.context import PageContextDep
from app.backoffice.formatting import format_number
from app.backoffice.forms import ActionForm, InvalidFormError, WholeNumber
from app.backoffice.models import OperatorAction as Action
from app.catalog import service as catalog

MAX_POINTS_PER_TONNE = 10_000

router = APIRouter(prefix="/products")


class RateForm(ActionForm):
    points_per_tonne: WholeNumber = Field(ge=0, le=MAX_POINTS_PER_TONNE)
    shown_rate: int


async def change_rate(session: AsyncSession, product_id: UUID, form: RateForm) -> str:
    product = await catalog.lock_product(session, product_id)
    old_rate, new_rate = product.points_per_tonne, form.points_per_tonne
    if old_rate != form.shown_rate:
        raise RecordChangedError
    if new_rate == old_rate:
        raise InvalidFormError({"points_per_tonne": "This is already the rate."})
    product.points_per_tonne = new_rate
    return f"{format_number(old_rate)} to {format_number(new_rate)} points per tonne"


async def set_active(
    session: AsyncSession, product_id: UUID, _form: ActionForm, *, is_active: bool
) -> None:
    product = await catalog.lock_product(session, product_id)
    if product.active == is_active:
        raise RecordChangedError
    product.active = is_active


HANDLERS: ActionHandlers = {
    Action.CHANGE_RATE: ActionHandler(RateForm, change_rate),
    Action.ACTIVATE_PRODUCT: ActionHandler(ActionForm, partial(set_active, is_active=True)),
    Action.DEACTIVATE_PRODUCT: ActionHandler(ActionForm, partial(set_active, is_active=False)),
}


@router.get("")
async def list_products(context: PageContextDep) -> Response:
    products = await catalog.list_products(context.session)
    return await context.render_page("products/list.html", products=products)


@router.get("/{product_id}")
async def show_product(
    context: PageContextDep, product_id: UUID, history_cursor: str | None = None
) -> Response:
    return await context.render_page(
        "products/detail.html",
        product=await catalog.get_product(context.session, product_id),
        history=await list_history(context.session, product_id, history_cursor),
    )


@router.post("/{product_id}")
async def change_product(context: PageContextDep, product_id: UUID) -> Response:
    if await context.save_form(HANDLERS, product_id):
        return context.reload_page()
    return await show_product(context, product_id)
