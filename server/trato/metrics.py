"""Prometheus metrics. They are served on a port of their own, never by the API."""

import multiprocessing
import os
from collections.abc import Iterator
from contextlib import contextmanager
from tempfile import TemporaryDirectory

from prometheus_client import (
    CollectorRegistry,
    Counter,
    Gauge,
    Histogram,
    Metric,
    start_http_server,
)
from prometheus_client.multiprocess import MultiProcessCollector

_process_registry = CollectorRegistry()

REQUEST_DURATION = Histogram(
    "trato_http_request_duration_seconds",
    "Duration of HTTP requests.",
    ["method", "route", "status"],
    buckets=(0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10),
    registry=_process_registry,
)
OPEN_SOCKETS = Gauge(
    "trato_open_sockets",
    "Open WebSockets of one worker.",
    multiprocess_mode="all",
    registry=_process_registry,
)
UNAVAILABLE_RESPONSES = Counter(
    "trato_unavailable_responses",
    "Responses with status 503, by error code.",
    ["code"],
    registry=_process_registry,
)
TASK_RUNS = Counter(
    "trato_task_runs", "Runs of periodic tasks.", ["task", "outcome"], registry=_process_registry
)


class WorkerCollector:
    """Sums the counters of all workers, past ones included, and omits past workers' gauges."""

    def __init__(self, directory: str) -> None:
        self._directory = directory

    def collect(self) -> Iterator[Metric]:
        kept_pids = {None, *(str(worker.pid) for worker in multiprocessing.active_children())}
        for metric in MultiProcessCollector(None, self._directory).collect():
            metric.samples = [
                sample for sample in metric.samples if sample.labels.get("pid") in kept_pids
            ]
            yield metric


@contextmanager
def serve_metrics(address: str, port: int, *, worker_count: int) -> Iterator[None]:
    """Serve the metrics of the workers that this process starts within the context."""
    # Uvicorn runs a single worker in this process.
    if worker_count == 1:
        start_http_server(port, address, _process_registry)
        yield
        return
    with TemporaryDirectory(prefix="trato-metrics-") as directory:
        os.environ["PROMETHEUS_MULTIPROC_DIR"] = directory
        registry = CollectorRegistry()
        registry.register(WorkerCollector(directory))
        start_http_server(port, address, registry)
        yield
