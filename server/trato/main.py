"""The production entry point: `python -m trato.main`."""

import uvicorn
from fastapi import FastAPI
from pydantic import DirectoryPath, PositiveInt

from trato.app import create_app
from trato.gateways import Gateways
from trato.gateways.dlib_face_matcher import DlibFaceMatcher
from trato.gateways.file_storage import FileStorage
from trato.gateways.mail import SmtpMailGateway, SmtpSettings
from trato.gateways.sms import KannelSettings, KannelSmsGateway
from trato.serving import UVICORN_OPTIONS
from trato.settings import Settings, load_settings


class ProductionSettings(Settings):
    bind_address: str = "127.0.0.1"
    port: int = 8000
    worker_count: PositiveInt = 2
    upload_directory: DirectoryPath
    kannel: KannelSettings
    smtp: SmtpSettings | None = None


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    gateways = Gateways(
        sms=KannelSmsGateway(settings.kannel),
        file_storage=FileStorage(settings.upload_directory),
        face_matcher=DlibFaceMatcher(),
        mail=SmtpMailGateway(settings.smtp) if settings.smtp else None,
    )
    return create_app(settings, gateways)


def main() -> None:
    settings = load_settings(ProductionSettings)
    uvicorn.run(
        "trato.main:create_production_app",
        factory=True,
        host=settings.bind_address,
        port=settings.port,
        workers=settings.worker_count,
        **UVICORN_OPTIONS,
    )


if __name__ == "__main__":
    main()
