"""The production entry point with fake gateways: `python -m tests.server.workers`."""

from pydantic import DirectoryPath

from dev.gateways import FakeSmsGateway, build_fake_gateways
from trato.app import create_app
from trato.serving import ServingSettings, configure_worker, run_workers
from trato.settings import load_settings


class WorkerSettings(ServingSettings):
    upload_directory: DirectoryPath


def create_worker_app():
    settings = load_settings(WorkerSettings)
    configure_worker(settings.log_level)
    return create_app(settings, build_fake_gateways(FakeSmsGateway(), settings.upload_directory))


if __name__ == "__main__":
    run_workers("tests.server.workers:create_worker_app", load_settings(WorkerSettings))
