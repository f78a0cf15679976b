import pytest

from tests.backoffice.browser import get_text


@pytest.mark.parametrize(
    "search",
    ["9000000001", "+91 90000 00001", "090000-00001", "९००००००००१", "\u202a+919000000001\u202c"],
)
async def test_phone_opens_the_account(operator, mistri, search):
    response = await operator.get("/search", params={"q": search})

    assert get_text(response, "h1") == "Ramesh Kumar"


@pytest.mark.parametrize(
    "template", ["{}", " #{} ", "Order {}", "order no. {}", "Order number: {}", "{:,}", "ऑर्डर {}"]
)
async def test_order_number_opens_the_order(operator, create_order, template):
    order_number = (await create_order())["orderNumber"]

    response = await operator.get("/search", params={"q": template.format(order_number)})

    assert get_text(response, "h1") == f"Order {order_number}"


@pytest.mark.parametrize(
    ("search", "expected"),
    [
        ("9123456789", "No account has the number +91 91234 56789"),
        ("7", "There is no order 7"),
        ("912345678", "Enter a phone or order number"),
        ("9" * 40, "Enter a phone or order number"),
        ("Ramesh\x00", "Enter a phone or order number"),
        ("", "Enter a phone or order number"),
    ],
)
async def test_search_without_a_match_names_the_cause(operator, search, expected):
    response = await operator.get("/search", params={"q": search})

    assert get_text(response, ".empty-state strong") == expected


async def test_phone_does_not_find_a_deleted_account(operator, mistri):
    await mistri.delete("/me")

    assert get_text(await operator.get("/search?q=9000000001"), "h1") == "Search"
