import pytest

from app.account_deletion.jobs import erase_deleted_accounts
from tests.support.orders import create_order_in_status


@pytest.mark.parametrize("role", ["mistri", "dealer"])
async def test_search_finds_no_order_of_other_users(create_order, create_user, role):
    order = await create_order()
    unrelated_user = await create_user(role)

    assert await unrelated_user.list_items("/orders", search=order["orderNumber"]) == []


@pytest.mark.parametrize("search", ["anjali", "CIVIL lines", "कपूर", "%", "_", "\\"])
async def test_search_matches_text_literally(create_order, architect, dealer, search):
    await create_order()
    order = await create_order_in_status(
        architect, dealer, address="16\\88 Civil Lines, gate_2, 50% built", projectName="कपूर विला"
    )

    assert await dealer.list_values("/orders", "id", search=search) == [order["id"]]


@pytest.mark.parametrize("template", ["{}", " #{} ", "Order {}"])
async def test_search_matches_the_order_number(create_order, dealer, template):
    order = await create_order()
    await create_order()

    order_ids = await dealer.list_values(
        "/orders", "id", search=template.format(order["orderNumber"])
    )

    assert order_ids == [order["id"]]


async def test_search_for_a_huge_number_finds_nothing(dealer):
    assert await dealer.list_items("/orders", search="9" * 40) == []


async def test_requester_finds_orders_by_the_dealers_business_name(create_order, mistri):
    order = await create_order()

    assert await mistri.list_values("/orders", "id", search="gupta st") == [order["id"]]


async def test_search_matches_a_changed_name(create_order, mistri, dealer):
    order = await create_order()

    await mistri.patch("/me", json={"name": "रमेश यादव"})

    assert await dealer.list_values("/orders", "id", search="यादव") == [order["id"]]


async def test_search_results_page_newest_first(create_order, dealer):
    for address in ("1 Mall Road", "2 Mall Road", "3 Civil Lines", "4 Mall Road", "5 Civil Lines"):
        await create_order(address=address)

    pages = await dealer.list_values_by_page("/orders", "address", search="mall", limit=2)

    assert pages == [["4 Mall Road", "2 Mall Road"], ["1 Mall Road"]]


async def test_status_filter_applies_before_the_page_limit(create_order, dealer):
    for status in ("accepted", "requested", "requested"):
        await create_order(status)

    statuses = await dealer.list_values(
        "/orders", "status", search="ramesh", status="accepted", limit=1
    )

    assert statuses == ["accepted"]


async def test_search_does_not_span_address_and_project(create_order, dealer):
    await create_order(address="4 Mall Road", projectName="Sharma House")

    assert await dealer.list_items("/orders", search="Road Sharma") == []


@pytest.mark.parametrize("search", ["Ramesh", "Mall Road", "Sharma House"])
async def test_search_finds_no_erased_text(create_order, mistri, dealer, job_context, search):
    await create_order("completed", address="4 Mall Road", projectName="Sharma House")
    await mistri.delete("/me")

    await erase_deleted_accounts(job_context)

    assert await dealer.list_items("/orders", search=search) == []


async def test_longest_address_and_project_name_fit_the_index(create_order, dealer):
    four_byte_text = "".join(chr(0x20000 + index * 97) for index in range(400))

    order = await create_order(address=four_byte_text[:300], projectName=four_byte_text[300:])

    assert await dealer.list_values("/orders", "id", search=four_byte_text[-1]) == [order["id"]]
