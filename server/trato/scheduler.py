"""Periodic tasks. Every worker runs them, so each one is idempotent."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import partial

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.base import BaseTrigger
from apscheduler.triggers.cron import CronTrigger
from apscheduler.triggers.interval import IntervalTrigger
from sqlalchemy.ext.asyncio import AsyncSession

from trato.context import AppContext
from trato.database import TRANSIENT_DATABASE_ERRORS
from trato.metrics import TASK_RUNS
from trato.services.availability import time_out_providers
from trato.services.documents import expire_documents
from trato.services.face_comparisons import run_face_comparison
from trato.services.files import delete_expired_files
from trato.services.requests import expire_requests
from trato.services.retention import delete_expired_rows
from trato.services.safety_mail import mail_safety_event

logger = structlog.get_logger()


@dataclass(frozen=True)
class PeriodicTask:
    name: str
    trigger: BaseTrigger
    # Returns the number of records that it processed. It is repeated until that is 0.
    process_batch: Callable[[AsyncSession], Awaitable[int]]


def list_periodic_tasks(context: AppContext) -> list[PeriodicTask]:
    gateways, region = context.gateways, context.settings.region
    every_5_seconds = IntervalTrigger(seconds=5, timezone=region.time_zone)
    every_15_seconds = IntervalTrigger(seconds=15, timezone=region.time_zone)
    every_minute = IntervalTrigger(minutes=1, timezone=region.time_zone)
    # The run at midnight does the nightly work. The others cover a server that was down then.
    every_hour = CronTrigger(minute=0, timezone=region.time_zone)
    delete_files = partial(delete_expired_files, storage=gateways.file_storage)
    tasks = [
        PeriodicTask("expire-requests", every_15_seconds, expire_requests),
        PeriodicTask("time-out-providers", every_15_seconds, time_out_providers),
        PeriodicTask("expire-documents", every_hour, partial(expire_documents, region=region)),
        PeriodicTask(
            "compare-faces", every_5_seconds, partial(run_face_comparison, gateways=gateways)
        ),
        PeriodicTask("delete-expired-files", every_hour, delete_files),
        PeriodicTask("delete-expired-rows", every_minute, delete_expired_rows),
    ]
    if gateways.mail:
        mail_event = partial(mail_safety_event, mail=gateways.mail, region=region)
        tasks.append(PeriodicTask("mail-safety-events", every_5_seconds, mail_event))
    return tasks


async def run_periodic_task(context: AppContext, task: PeriodicTask) -> None:
    try:
        record_count = await context.transactions.process_batches(task.process_batch)
    except asyncio.CancelledError:
        # A shutdown rolls back the current batch. APScheduler would log that as an error.
        logger.info("task_interrupted", task=task.name)
    except TRANSIENT_DATABASE_ERRORS:
        TASK_RUNS.labels(task.name, "deferred").inc()
        logger.warning("task_deferred", task=task.name)
    except Exception:
        TASK_RUNS.labels(task.name, "failed").inc()
        logger.exception("task_failed", task=task.name)
    else:
        TASK_RUNS.labels(task.name, "finished").inc()
        if record_count:
            logger.info("task_finished", task=task.name, record_count=record_count)


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=context.settings.region.time_zone)
    for task in list_periodic_tasks(context):
        # APScheduler's default skips a run that starts more than 1 s late.
        scheduler.add_job(
            run_periodic_task,
            task.trigger,
            (context, task),
            name=task.name,
            misfire_grace_time=None,
        )
    return scheduler
