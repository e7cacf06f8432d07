import pytest

from trato.serving import ServingSettings
from trato.settings import CoreSettings, Settings, load_settings


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "https://trato.test")


@pytest.mark.parametrize(
    "secret_key", ["", "k3Jx9", "a" * 64, "please-change-this-to-a-long-random-value"]
)
def test_settings_refuse_missing_or_placeholder_secret(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        load_settings(Settings)


def test_settings_read_nested_rate(monkeypatch):
    monkeypatch.setenv("REGION__RATES__PER_KM", "900")

    assert load_settings(CoreSettings).region.rates.per_km == 900


@pytest.mark.parametrize("name", ["REGION__TIME_ZONE", "REGION__CURRENCY", "REGION__CURENCY"])
def test_settings_name_the_invalid_region_variable(monkeypatch, name):
    monkeypatch.setenv(name, "Atlantis")

    with pytest.raises(SystemExit, match=name):
        load_settings(CoreSettings)


@pytest.mark.parametrize(("value", "expected"), [("+56", ("+56",)), ("+56, +54", ("+56", "+54"))])
def test_settings_read_comma_separated_phone_prefixes(monkeypatch, value, expected):
    monkeypatch.setenv("REGION__PHONE_PREFIXES", value)

    assert load_settings(CoreSettings).region.phone_prefixes == expected


def test_settings_refuse_a_trusted_proxy_that_is_not_an_ip_network(monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXIES", "10.0.0.0/24,*")

    with pytest.raises(SystemExit, match="TRUSTED_PROXIES"):
        load_settings(ServingSettings)
