import pytest


async def test_center_of_a_kanpur_pin_code_is_in_kanpur(mistri):
    response = await mistri.get("/pin-code-area", params={"pinCode": "208001"})

    assert response.json()["center"] == pytest.approx({"lat": 26.45, "lng": 80.35}, abs=0.05)


async def test_pin_code_outside_the_directory_has_no_center(mistri):
    response = await mistri.get("/pin-code-area", params={"pinCode": "999999"})

    assert response.json() == {"center": None}
