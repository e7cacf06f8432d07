"""The entry point for the app's acceptance tests and for Playwright: `python -m tests.server`.

It serves on PORT from a new database on the server of DATABASE_URL, and drops it on exit.
"""

import os
import secrets
import signal
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn

from dev.app import create_dev_app
from dev.database import create_temporary_database, prepare_database
from dev.gateways import FakeSmsGateway, build_fake_gateways
from tests.server.routes import router
from trato.serving import UVICORN_OPTIONS
from trato.settings import CoreSettings, Settings, load_settings


def main():
    # Uvicorn raises the signal again after its shutdown. Exiting by exception runs the cleanup.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    port = int(os.environ["PORT"])
    with (
        create_temporary_database(load_settings(CoreSettings).database_url) as database_url,
        TemporaryDirectory() as upload_directory,
    ):
        settings = Settings(
            database_url=database_url,
            secret_key=secrets.token_hex(32),
            public_url=f"http://127.0.0.1:{port}",
        )
        prepare_database(settings)
        gateways = build_fake_gateways(FakeSmsGateway(), Path(upload_directory))
        app = create_dev_app(settings, gateways)
        app.include_router(router)
        uvicorn.run(app, host="127.0.0.1", port=port, log_level="warning", **UVICORN_OPTIONS)


if __name__ == "__main__":
    main()
