"""Concurrent users who order, deliver, confirm and redeem while faults are injected."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass, field

import httpx2

from tests.integration.support.services import CLOSED_ACCOUNT_NUMBER
from tests.integration.support.steps import wait_for_settlement
from tests.integration.support.waiting import TIMEOUT_SECONDS, wait_until
from tests.support.client import HttpApiClient
from tests.support.orders import create_order_in_status
from tests.support.points import BANK_DETAILS, create_redemption

# Each mistri redeems three times, which is the daily limit. The provider refuses the second.
REDEMPTION_DETAILS = (
    BANK_DETAILS,
    BANK_DETAILS | {"accountNumber": CLOSED_ACCOUNT_NUMBER},
    BANK_DETAILS,
)


class RetryingTransport(httpx2.AsyncHTTPTransport):
    """Repeats a request after a connection error or a 503, but not after a 500.

    After every `fault_interval` successful writes it awaits `inject_fault`, which interrupts the
    other users' requests. It also discards that write's response, which forces a retry of a
    request that is known to be committed.
    """

    def __init__(self, inject_fault, fault_interval):
        super().__init__()
        self._inject_fault = inject_fault
        self._fault_interval = fault_interval
        self._write_count = 0

    async def handle_async_request(self, request):
        await request.aread()
        return await wait_until(lambda: self._attempt_request(request))

    async def _attempt_request(self, request):
        with suppress(httpx2.TransportError):
            response = await super().handle_async_request(request)
            await response.aread()
            if request.method == "POST" and response.is_success:
                self._write_count += 1
                if self._write_count % self._fault_interval == 0:
                    await self._inject_fault()
                    return None
            if response.status_code != 503:
                return response
        return None


@dataclass
class UserHistory:
    """The writes that the server acknowledged to one mistri."""

    user: HttpApiClient
    orders: list = field(default_factory=list)
    redemptions: list = field(default_factory=list)


def copy_client(user, transport):
    client = HttpApiClient(base_url=user.base_url, transport=transport, timeout=TIMEOUT_SECONDS)
    client.set_token(user.token)
    client.user_id = user.user_id
    return client


async def earn_and_redeem(mistri, dealer, transport):
    history = UserHistory(mistri)
    mistri, dealer = copy_client(mistri, transport), copy_client(dealer, transport)
    for details in REDEMPTION_DETAILS:
        order = await create_order_in_status(mistri, dealer, "completed", quantity_kg=10_000)
        history.orders.append(order)
        history.redemptions.append(await create_redemption(mistri, 400, details=details))
        await dealer.get_json("/dashboard")
    for redemption in history.redemptions:
        await wait_for_settlement(mistri, redemption)
    return history


async def run_mixed_load(mistris_by_dealer, transport):
    """Return each mistri's UserHistory once all redemptions are settled."""
    async with transport, asyncio.TaskGroup() as task_group:
        tasks = [
            task_group.create_task(earn_and_redeem(mistri, dealer, transport))
            for dealer, mistris in mistris_by_dealer.items()
            for mistri in mistris
        ]
    return [task.result() for task in tasks]
