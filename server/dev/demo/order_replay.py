import math
from collections.abc import Iterator
from datetime import timedelta
from decimal import Decimal
from functools import partial
from io import BytesIO
from pathlib import Path
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.backoffice.models import OperatorAction
from app.catalog.service import list_products
from app.core.clock import get_current_date, get_current_time
from app.core.schemas import GeoPoint
from app.deliveries.schemas import PodCreate
from app.deliveries.service import store_photos, submit_pod
from app.deliveries.verification import EARTH_RADIUS_M
from app.orders.creation import create_order
from app.orders.models import OrderAction, OrderStatus
from app.orders.schemas import OrderCreate, OrderLineCreate
from app.orders.service import apply_operator_action, apply_party_action
from dev.demo.operator import record_action
from dev.demo.scenario import DemoOrder, DemoPod
from dev.demo.steps import DemoContext, Step, calculate_start_time
from dev.demo.users import DemoUser

PHOTOS = [path.read_bytes() for path in sorted((Path(__file__).parent / "photos").glob("*.jpg"))]
VEHICLE_NUMBERS = ("UP78 BT 4521", "UP78 CN 0937", "UP77 AT 6614")
TYPICAL_DURATION = timedelta(hours=29)
OPERATOR_FLAG_DELAY = timedelta(days=9)


class OrderReplay:
    """Takes one demo order through the real services."""

    order_id: UUID

    def __init__(self, context: DemoContext, order: DemoOrder, index: int) -> None:
        self.context = context
        self.order = order
        self.index = index

    def list_steps(self) -> Iterator[Step]:
        order, status = self.order, self.order.status
        as_dealer = partial(self.apply_action, order.dealer)
        as_requester = partial(self.apply_action, order.site.requester)
        start = calculate_start_time(order.days_ago)
        # Steps run at fractions of `duration`, which ends before the current time.
        duration = min(TYPICAL_DURATION, (get_current_time() - start) * 0.98)

        yield Step(start, self.create_order)
        if status is OrderStatus.REQUESTED:
            return
        answered_at = start + duration * 0.03
        if status is OrderStatus.DECLINED:
            yield Step(answered_at, partial(as_dealer, OrderAction.DECLINE, reason=order.reason))
            return
        if status is OrderStatus.CANCELLED:
            yield Step(answered_at, partial(as_requester, OrderAction.CANCEL, reason=order.reason))
            return
        yield Step(answered_at, partial(as_dealer, OrderAction.ACCEPT))
        if status is OrderStatus.ACCEPTED:
            return
        yield Step(start + duration * 0.83, partial(as_dealer, OrderAction.DISPATCH))
        if status is OrderStatus.DISPATCHED:
            return
        if order.pod is None:
            yield Step(start + OPERATOR_FLAG_DELAY, self.flag_missing_pod)
            return
        yield Step(start + duration * 0.93, partial(self.submit_pod, order.pod))
        end = start + duration
        if status is OrderStatus.COMPLETED:
            yield Step(end, partial(as_requester, OrderAction.CONFIRM))
        elif order.reason:
            yield Step(end, partial(as_requester, OrderAction.DISPUTE, reason=order.reason))

    async def create_order(self, session: AsyncSession) -> None:
        order, site = self.order, self.order.site
        product_ids = {product.line: product.id for product in await list_products(session)}
        request = OrderCreate(
            dealer_id=self.context.profiles[order.dealer].id,
            lines=[
                OrderLineCreate(product_id=product_ids[line], spec=spec, quantity_kg=Decimal(kg))
                for line, spec, kg in order.lines
            ],
            address=site.address,
            site_pin=GeoPoint(lat=site.lat, lng=site.lng),
            preferred_date=get_current_date() + timedelta(days=order.lead_days),
            project_name=site.project_name,
            note=order.note,
        )
        requester = self.context.profiles[site.requester]
        self.order_id = await create_order(session, requester, request, f"demo-{self.index}")

    async def apply_action(
        self, user: DemoUser, action: OrderAction, session: AsyncSession, reason: str | None = None
    ) -> None:
        await apply_party_action(
            session,
            self.context.profiles[user],
            self.order_id,
            action,
            reason=reason,
            vehicle_number=VEHICLE_NUMBERS[self.index % len(VEHICLE_NUMBERS)],
        )

    async def flag_missing_pod(self, session: AsyncSession) -> None:
        reason = self.order.reason or "No delivery proof"
        await apply_operator_action(session, self.order_id, OrderAction.FLAG_MISSING_POD, reason)
        await record_action(session, OperatorAction.FLAG_ORDER, self.order_id, reason)

    async def submit_pod(self, pod: DemoPod, session: AsyncSession) -> None:
        dealer, site = self.context.profiles[self.order.dealer], self.order.site
        photo_indexes = range(self.index, self.index + pod.photo_count)
        files = [BytesIO(PHOTOS[index % len(PHOTOS)]) for index in photo_indexes]
        photo_keys = await store_photos(session, self.context.media, dealer, self.order_id, files)
        captured_pin = None
        if pod.distance_m is not None:
            lat_offset = math.degrees(pod.distance_m / EARTH_RADIUS_M)
            captured_pin = GeoPoint(lat=site.lat + lat_offset, lng=site.lng)
        request = PodCreate(
            photo_keys=photo_keys,
            captured_pin=captured_pin,
            accuracy_m=pod.accuracy_m,
            is_mock_location=pod.is_mock_location,
            note=pod.note,
            captured_at=get_current_time() - timedelta(minutes=1),
        )
        await submit_pod(session, dealer, self.order_id, request)
