import asyncio

import pytest

from tests.support.client import build_profile, get_error, get_field_errors, start_session


@pytest.fixture
async def new_client(client, gateways):
    await start_session(client, gateways, "+919123456789")
    return client


async def test_new_user_has_an_empty_bronze_wallet(mistri):
    assert await mistri.get_json("/wallet") == {"balance": 0, "lifetimePoints": 0, "tier": "bronze"}


async def test_profile_input_is_normalized(new_client):
    body = build_profile("mistri", name="  Ramesh \n Kumar ", pinCode="२०८ ००१", businessName=" ")

    user = await new_client.post_json("/me", **body)

    assert (user["name"], user["pinCode"], user["businessName"]) == ("Ramesh Kumar", "208001", None)


@pytest.mark.parametrize(
    ("field", "value", "expected_error"),
    [
        ("businessName", None, "required"),
        ("businessName", "  ", "required"),
        ("businessName", "x" * 101, ("too_long", 100)),
        ("name", " ", "required"),
        ("name", None, "required"),
        ("name", "x" * 101, ("too_long", 100)),
        ("name", "a\x00b", "invalid"),
        ("pinCode", "2080", "invalid_pin_code"),
        ("role", "operator", "invalid"),
    ],
)
async def test_invalid_profile_field_is_named(new_client, field, value, expected_error):
    response = await new_client.post("/me", json=build_profile("dealer") | {field: value})

    assert get_field_errors(response) == {field: expected_error}


async def test_concurrent_registrations_create_one_user(new_client):
    requests = [new_client.post_json("/me", **build_profile("mistri")) for _ in range(5)]

    users = await asyncio.gather(*requests)

    assert len({user["id"] for user in users}) == 1


async def test_second_registration_with_another_role_is_refused(mistri):
    response = await mistri.post("/me", json=build_profile("dealer"))

    assert get_error(response) == (409, "profile_exists")


async def test_update_changes_only_the_given_fields(dealer):
    original = await dealer.get_json("/me")

    await dealer.patch("/me", json={"language": "hi", "city": "Unnao"})

    assert await dealer.get_json("/me") == original | {"language": "hi", "city": "Unnao"}


async def test_update_ignores_read_only_fields(mistri):
    original = await mistri.get_json("/me")

    await mistri.patch("/me", json={"role": "dealer", "phone": "9123456789", "isVerified": True})

    assert await mistri.get_json("/me") == original


async def test_dealer_cannot_clear_the_business_name(dealer):
    response = await dealer.patch("/me", json={"businessName": ""})

    assert get_field_errors(response) == {"businessName": "required"}


async def test_architect_can_clear_the_business_name(create_user):
    architect = await create_user("architect", businessName="Mehra Studio")

    await architect.patch("/me", json={"businessName": None})

    assert (await architect.get_json("/me"))["businessName"] is None
