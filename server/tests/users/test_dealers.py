from uuid import UUID

import pytest

from app.users.service import set_dealer_unlisted, set_user_verified


@pytest.mark.parametrize(
    ("site_pin_code", "dealer_pin_code", "expected_count"),
    [
        pytest.param("490001", "491001", 1, id="same district, other prefix"),
        pytest.param("201001", "201301", 0, id="same prefix, other district"),
        pytest.param("208001", "212601", 1, id="second district of the site"),
        pytest.param("495001", "174001", 0, id="same district name, other state"),
        pytest.param("110001", "110085", 1, id="Delhi is one district"),
        pytest.param("208999", "208001", 1, id="site not in the directory"),
        pytest.param("208001", "208999", 1, id="dealer not in the directory"),
        pytest.param("208999", "209999", 0, id="neither in the directory, other prefix"),
    ],
)
async def test_dealers_match_by_district(
    mistri, create_user, site_pin_code, dealer_pin_code, expected_count
):
    await create_user("dealer", pinCode=dealer_pin_code)

    assert len(await mistri.list_items("/dealers", pinCode=site_pin_code)) == expected_count


async def test_pages_sort_by_pin_code_then_verification(mistri, create_user, call_service):
    await create_user("dealer", businessName="A nearby", pinCode="208012")
    verified = await create_user("dealer", businessName="B verified", pinCode="208012")
    await create_user("dealer", businessName="C same PIN", pinCode="208001")
    await call_service(set_user_verified, UUID(verified.user_id), is_verified=True)

    pages = await mistri.list_values_by_page("/dealers", "businessName", pinCode="208001", limit=1)

    assert pages == [["C same PIN"], ["B verified"], ["A nearby"]]


async def test_list_holds_no_phone_or_personal_name(mistri, dealer):
    [item] = await mistri.list_items("/dealers")

    assert set(item) == {"id", "businessName", "city", "pinCode", "isVerified"}


async def test_unlisted_dealer_is_absent(mistri, dealer, call_service):
    await call_service(set_dealer_unlisted, UUID(dealer.user_id), is_unlisted=True)

    assert await mistri.list_items("/dealers") == []


async def test_deleted_dealer_is_absent(mistri, dealer):
    await dealer.delete("/me")

    assert await mistri.list_items("/dealers") == []
