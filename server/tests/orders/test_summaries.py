import pytest

from tests.support.orders import create_order_in_status


async def test_orders_page_newest_first(create_order, mistri):
    for note in "abcd":
        await create_order(note=note)

    assert await mistri.list_values_by_page("/orders", "note", limit=2) == [["d", "c"], ["b", "a"]]


async def test_new_order_does_not_shift_the_next_page(create_order, mistri):
    await create_order(note="a")
    await create_order(note="b")
    cursor = (await mistri.get_json("/orders", limit=1))["nextCursor"]

    await create_order(note="c")

    assert await mistri.list_values("/orders", "note", cursor=cursor) == ["a"]


@pytest.mark.parametrize("role", ["mistri", "dealer"])
async def test_search_finds_no_order_of_other_users(create_order, create_user, role):
    order = await create_order()
    unrelated_user = await create_user(role)

    assert await unrelated_user.list_items("/orders", search=order["orderNumber"]) == []


async def test_status_filter_can_repeat(create_order, mistri):
    for status in ("declined", "requested", "cancelled"):
        await create_order(status)

    statuses = await mistri.list_values("/orders", "status", status=["declined", "cancelled"])

    assert statuses == ["cancelled", "declined"]


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [({"projectName": " sharma  HOUSE"}, ["Sharma House"]), ({"withoutProject": True}, [None])],
)
async def test_project_filter_selects_one_group(create_order, mistri, params, expected_names):
    for project_name in ("Sharma House", "Yadav Shops", None):
        await create_order(projectName=project_name)

    assert await mistri.list_values("/orders", "projectName", **params) == expected_names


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


async def test_dealer_is_shown_by_business_name(create_order, mistri, dealer):
    await create_order()

    assert await mistri.list_values("/orders", "counterparty") == [
        {"id": dealer.user_id, "role": "dealer", "displayName": "Gupta Steel"}
    ]
