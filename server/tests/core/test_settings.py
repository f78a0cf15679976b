import pytest

from app.core.settings import ProductionSettings, load_settings

pytestmark = pytest.mark.usefixtures("production_environment")


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "SMTP_PASSWORD", "S3_BUCKET"])
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings(ProductionSettings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "development-only"),
        ("SECRET_KEY", "a" * 64),
        ("DATABASE_URL", "sqlite:///local.db"),
        ("SIGN_IN_ADDRESS_TEMPLATE", "everyone@sms.example"),
        ("PAYOUT_URL", "http://payouts.example"),
        ("PAYOUT_API_KEY", "key-without-url"),
        ("PUSH_RELAY_URL", "https://relay-without-key.example"),
        ("VOUCHER_BRANDS", "not,json"),
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"(?i){name}") as exit_info:
        load_settings(ProductionSettings)

    assert value not in str(exit_info.value)


def test_repr_holds_no_password():
    assert "-password" not in repr(load_settings(ProductionSettings))


def test_postgres_scheme_becomes_the_one_that_sqlalchemy_accepts(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgres://127.0.0.1/unused")

    assert str(load_settings(ProductionSettings).database_url) == "postgresql://127.0.0.1/unused"
