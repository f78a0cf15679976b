async def test_tiers_are_readable_without_a_token(client):
    assert (await client.get_json("/program-rules"))["tiers"] == [
        {"tier": "bronze", "minLifetimePoints": 0, "multiplier": 1},
        {"tier": "silver", "minLifetimePoints": 5000, "multiplier": 1.1},
        {"tier": "gold", "minLifetimePoints": 20000, "multiplier": 1.25},
        {"tier": "platinum", "minLifetimePoints": 50000, "multiplier": 1.5},
    ]


async def test_voucher_brands_follow_the_settings(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "voucher_brands", ["Tool Mart"])

    assert (await client.get_json("/program-rules"))["redemption"]["voucherBrands"] == ["Tool Mart"]
