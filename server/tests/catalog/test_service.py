async def test_products_have_their_starting_rates_in_display_order(mistri):
    products = await mistri.get_json("/products")

    assert [(product["line"], product["pointsPerTonne"]) for product in products] == [
        ("rebar", 50),
        ("premium_bar", 70),
        ("wires", 40),
        ("round", 45),
        ("square", 45),
        ("angles", 55),
        ("channels", 55),
        ("girders", 60),
    ]


async def test_product_is_named_in_both_languages(mistri):
    products = await mistri.get_json("/products")

    assert products[0]["displayName"] == {"en": "Rebar", "hi": "सरिया"}
