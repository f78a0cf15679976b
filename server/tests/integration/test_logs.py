import re
from unittest.mock import AsyncMock, patch

import httpx2
import pytest
from fastapi import HTTPException

from tests.integration.support.services import get_push_token, suspend_server
from tests.integration.support.steps import generate_phone, open_socket, wait_for_settlement
from tests.integration.support.waiting import wait_until
from tests.support.points import BANK_DETAILS, create_redemption
from tests.support.settings import PRODUCTION_SETTINGS


@pytest.fixture
def read_log(deployment):
    """Return a function that reads what the API and the worker have logged during this test."""
    offsets = [
        (process, len(process.read_log())) for process in (deployment.api, deployment.worker)
    ]
    return lambda: "".join(process.read_log()[offset:] for process, offset in offsets)


async def test_log_omits_the_sign_in_code(read_log, mistri, services):
    code = services.mail.get_latest_code((await mistri.get_json("/me"))["phone"])

    assert "POST /auth/verify" in read_log()
    assert code not in re.findall(r"\w+", read_log())


async def test_log_omits_the_session_token(read_log, client, mistri):
    async with open_socket(client, mistri):
        log = read_log()

    assert "/live-updates" in log
    assert mistri.token not in log


async def test_log_omits_the_push_token(read_log, create_order, dealer, services):
    await create_order()
    await wait_until(lambda: services.providers.list_pushes(dealer))

    assert "POST /devices" in read_log()
    assert get_push_token(dealer) not in read_log()


async def test_log_omits_the_photo_signature(read_log, create_order, client):
    url = httpx2.URL((await create_order("delivered"))["pod"]["photoUrls"][0])

    await client.get(url)

    assert url.path in read_log()
    assert url.params["signature"] not in read_log()


async def test_log_omits_the_voucher_code(read_log, funded_mistri):
    voucher = {"kind": "voucher", "details": {"brand": "Amazon"}}
    redemption = await create_redemption(funded_mistri, 400, **voucher)

    voucher_code = (await wait_for_settlement(funded_mistri, redemption))["voucherCode"]

    assert voucher_code not in read_log()


async def test_provider_error_logs_no_account_number_or_api_key(read_log, funded_mistri, services):
    echo_details = AsyncMock(side_effect=HTTPException(400, detail=BANK_DETAILS))

    with patch.object(services.providers, "before_payout_response", echo_details):
        redemption = await create_redemption(funded_mistri, 400)
        await wait_until(lambda: f"{redemption['id']} unknown" in read_log())

    assert BANK_DETAILS["accountNumber"] not in read_log()
    assert services.settings["payout_api_key"] not in read_log()


async def test_mail_outage_logs_no_password(read_log, client, services):
    with suspend_server(services.mail):
        await client.post("/auth/code", json={"phone": generate_phone()})

    assert "Sign-in code not sent" in read_log()
    assert PRODUCTION_SETTINGS["smtp_password"] not in read_log()
