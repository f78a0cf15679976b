from tests.support.client import get_error
from tests.support.orders import build_line, create_order_in_status


async def test_spellings_group_under_the_first(create_order, mistri):
    for name in ("Sharma House", " sharma   HOUSE ", "SharmaHouse"):
        await create_order(projectName=name)

    assert await mistri.list_values("/projects", "name") == ["Sharma House"]


async def test_projects_page_by_latest_order(create_order, mistri):
    for name in ("A", None, "B", "A"):
        await create_order(projectName=name)

    assert await mistri.list_values_by_page("/projects", "name", limit=2) == [["A", "B"], [None]]


async def test_summary_totals_the_callers_orders(create_order, mistri, architect, dealer):
    await create_order_in_status(architect, dealer, projectName="Villa")
    for status in ("completed", "delivered", "declined", "cancelled"):
        await create_order(status, projectName="Villa")

    [project] = await mistri.list_items("/projects")

    assert project == {
        "name": "Villa",
        "orderCount": 4,
        "totalQuantityKg": 4000,
        "points": 100,
        "statusCounts": {
            "requested": 0,
            "accepted": 0,
            "dispatched": 0,
            "delivered": 1,
            "flagged": 0,
        },
    }


async def test_detail_totals_each_product_line(create_order, mistri):
    lines = [await build_line(mistri, 0.5, "wires"), await build_line(mistri, 300, "rebar")]
    await create_order(projectName="Villa", lines=lines)
    await create_order(projectName="Villa")
    await create_order("cancelled", projectName="Villa")

    project = await mistri.get_json("/projects/totals", projectName="VILLA")

    assert project["lineTotals"] == [
        {"productLine": "rebar", "quantityKg": 2300},
        {"productLine": "wires", "quantityKg": 0.5},
    ]


async def test_omitted_name_selects_orders_without_a_project(create_order, mistri):
    await create_order(quantity_kg=70)
    await create_order(projectName="Villa")

    assert (await mistri.get_json("/projects/totals"))["totalQuantityKg"] == 70


async def test_another_users_project_is_not_found(create_order, architect):
    await create_order(projectName="Villa")

    response = await architect.get("/projects/totals", params={"projectName": "Villa"})

    assert get_error(response) == (404, "not_found")
