"""The development entry point: `python -m dev`."""

import asyncio
import secrets
from ipaddress import IPv4Address
from pathlib import Path

import uvicorn

from dev.app import create_dev_app
from dev.database import create_database, exit_on_database_error, prepare_database
from dev.gateways import FakeSmsGateway, build_fake_gateways
from dev.seed import TEST_LOGINS, seed_test_logins
from trato.serving import UVICORN_OPTIONS
from trato.settings import CoreSettings, Settings, load_settings

DATA_DIRECTORY = Path(__file__).parents[1] / ".dev-data"


class DevSettings(CoreSettings):
    port: int = 8000
    # This computer's address on the local network. Setting it lets a phone connect.
    dev_lan_address: IPv4Address | None = None


def load_secret_key() -> str:
    """Return a random key that persists, so that a restart keeps tokens and PINs valid."""
    path = DATA_DIRECTORY / "secret-key"
    if not path.exists():
        DATA_DIRECTORY.mkdir(mode=0o700, exist_ok=True)
        path.write_text(secrets.token_hex(32))
    return path.read_text()


def main() -> None:
    dev_settings = load_settings(DevSettings)
    public_url = f"http://{dev_settings.dev_lan_address or '127.0.0.1'}:{dev_settings.port}"
    settings = Settings(secret_key=load_secret_key(), public_url=public_url)
    sms = FakeSmsGateway(prints_texts=True)
    gateways = build_fake_gateways(sms, DATA_DIRECTORY / "uploads")

    with exit_on_database_error(settings.database_url):
        create_database(settings.database_url)
        prepare_database(settings)
    asyncio.run(seed_test_logins(settings, gateways.file_storage))

    print(f"API: {public_url}\nTest logins (each sign-in code is printed here):")
    for login in TEST_LOGINS:
        print(f"  {login.phone}  {login.description}", flush=True)
    uvicorn.run(
        create_dev_app(settings, gateways),
        host="0.0.0.0" if dev_settings.dev_lan_address else "127.0.0.1",
        port=dev_settings.port,
        log_level="warning",
        **UVICORN_OPTIONS,
    )


if __name__ == "__main__":
    main()
