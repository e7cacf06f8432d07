"""The production entry point: `python -m trato.main`."""

from fastapi import FastAPI
from pydantic import DirectoryPath

from trato.app import create_app
from trato.commands.check_schema import require_current_schema
from trato.gateways import Gateways
from trato.gateways.dlib_face_matcher import DlibFaceMatcher
from trato.gateways.file_storage import FileStorage
from trato.gateways.mail import SmtpMailGateway, SmtpSettings
from trato.gateways.sms import KannelSettings, KannelSmsGateway
from trato.serving import ServingSettings, configure_worker, run_workers
from trato.settings import load_settings


class ProductionSettings(ServingSettings):
    upload_directory: DirectoryPath
    kannel: KannelSettings
    smtp: SmtpSettings | None = None


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    configure_worker(settings.log_level)
    gateways = Gateways(
        sms=KannelSmsGateway(settings.kannel),
        file_storage=FileStorage(settings.upload_directory),
        face_matcher=DlibFaceMatcher(),
        mail=SmtpMailGateway(settings.smtp) if settings.smtp else None,
    )
    return create_app(settings, gateways)


def main() -> None:
    settings = load_settings(ProductionSettings)
    require_current_schema(settings)
    run_workers("trato.main:create_production_app", settings)


if __name__ == "__main__":
    main()
