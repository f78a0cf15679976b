from tests.support.orders import build_line
from tests.support.points import add_balance, create_redemption


async def test_transactions_page_newest_first(mistri, call_service):
    for points in (1, 2, 3):
        await call_service(add_balance, mistri, points)

    pages = await mistri.list_values_by_page("/wallet/transactions", "points", limit=2)

    assert pages == [[3, 2], [1]]


async def test_earn_row_describes_its_order(create_order, mistri):
    lines = [await build_line(mistri, 850.5, "angles"), await build_line(mistri, 100, "wires")]
    order = await create_order("completed", lines=lines)

    assert await mistri.list_values("/wallet/transactions", "order") == [
        {
            "orderNumber": order["orderNumber"],
            "productLine": "angles",
            "lineCount": 2,
            "totalQuantityKg": 950.5,
        }
    ]


async def test_redeem_row_describes_its_redemption(mistri, call_service):
    await call_service(add_balance, mistri, 1000)
    await create_redemption(mistri, 401)

    [redemption] = await mistri.list_values("/wallet/transactions", "redemption", limit=1)

    assert redemption == {"kind": "bank_transfer", "rupees": 100.25}


async def test_adjust_row_holds_its_reason(mistri, call_service):
    await call_service(add_balance, mistri, 50)

    assert await mistri.list_values("/wallet/transactions", "reason") == ["Opening balance"]
