import pytest

from app.gateways.payout import HttpPayoutGateway, PayoutRequest, PayoutResult
from tests.support.points import BANK_DETAILS

REDEMPTION_ID = "11111111-1111-4111-8111-111111111111"


async def request_payout(endpoint):
    request = PayoutRequest(
        redemption_id=REDEMPTION_ID, kind="bank_transfer", amount_paise=20_000, details=BANK_DETAILS
    )
    return await HttpPayoutGateway(endpoint).request_payout(request)


async def test_request_follows_the_contract(endpoint, provider):
    await request_payout(endpoint)

    [(headers, body)] = provider.requests
    assert headers["Authorization"] == "Bearer api-key"
    assert headers["Idempotency-Key"] == REDEMPTION_ID
    assert body == {
        "redemptionId": REDEMPTION_ID,
        "kind": "bank_transfer",
        "amountPaise": 20_000,
        "details": BANK_DETAILS,
    }


async def test_explicit_payment_is_paid(endpoint, provider):
    provider.body = '{"outcome": "paid", "providerRef": "R1", "voucherCode": "GIFT"}'

    result = await request_payout(endpoint)

    assert result == PayoutResult(outcome="paid", provider_ref="R1", voucher_code="GIFT")


@pytest.mark.parametrize("status_code", [200, 422])
async def test_explicit_refusal_is_failed(endpoint, provider, status_code):
    provider.status_code = status_code
    provider.body = '{"outcome": "failed", "failureReason": "Closed"}'

    assert await request_payout(endpoint) == PayoutResult(outcome="failed", failure_reason="Closed")


@pytest.mark.parametrize(
    ("status_code", "body"),
    [
        (500, '{"outcome": "failed"}'),
        (302, '{"outcome": "paid"}'),
        (401, '{"error": "invalid key"}'),
        (200, "<html>"),
        (200, '{"outcome": "queued"}'),
        (202, '{"outcome": "unknown"}'),
    ],
)
async def test_any_other_response_is_unknown(endpoint, provider, status_code, body):
    provider.status_code, provider.body = status_code, body

    assert (await request_payout(endpoint)).outcome == "unknown"


async def test_unreachable_provider_is_unknown(unreachable_endpoint):
    assert (await request_payout(unreachable_endpoint)).outcome == "unknown"


async def test_log_omits_the_response_body(endpoint, provider, caplog):
    provider.body = '{"outcome": "no account 001234564821"}'

    await request_payout(endpoint)

    assert "unreadable body" in caplog.text
    assert "001234564821" not in caplog.text
