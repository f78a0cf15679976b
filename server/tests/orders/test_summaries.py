import pytest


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


async def test_dealer_is_shown_by_business_name(create_order, mistri, dealer):
    await create_order()

    assert await mistri.list_values("/orders", "counterparty") == [
        {"id": dealer.user_id, "role": "dealer", "displayName": "Gupta Steel"}
    ]
