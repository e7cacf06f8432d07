import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import structlog
from fastapi import FastAPI

from trato.api.body_limit import BodyLimitMiddleware
from trato.api.error_handlers import ERROR_HANDLERS
from trato.api.router import router
from trato.api.telemetry import TelemetryMiddleware
from trato.context import AppContext
from trato.gateways import Gateways
from trato.scheduler import create_scheduler
from trato.settings import Settings

logger = structlog.get_logger()


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    # The contract is the committed openapi.json. FastAPI's pages for it load from other hosts.
    app = FastAPI(lifespan=lifespan, exception_handlers=ERROR_HANDLERS, openapi_url=None)
    app.state.context = AppContext(settings, gateways)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(TelemetryMiddleware, routes=app.routes)
    # FastAPI would match each path twice behind include_router.
    app.router.routes.extend(router.routes)
    return app


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    scheduler = create_scheduler(context)
    async with context.run_background_tasks():
        scheduler.start()
        logger.info("worker_started", pid=os.getpid())
        yield
        scheduler.shutdown()
    logger.info("worker_stopped", pid=os.getpid())
