"""The logs and metrics of a server with two worker processes."""

import asyncio
from uuid import uuid4

import httpx
import pytest
from prometheus_client.parser import text_string_to_metric_families
from sqlalchemy import text

from tests.support.database import execute_statement
from tests.support.waiting import wait_until

PRIVATE_TEXT = "Yaguaron1407"


@pytest.fixture(scope="module")
async def failed_response(server, client):
    """The response to a write whose database error quotes the user's row in its DETAIL."""
    statement = f"ALTER TABLE users ADD CONSTRAINT ck_test CHECK (name <> '{PRIVATE_TEXT}')"
    await execute_statement(server.context, text(statement))
    return await client.patch("/me", json={"name": PRIVATE_TEXT})


async def wait_for_log_entry(server, response, **fields):
    fields["request_id"] = response.headers["X-Request-Id"]
    await wait_until(lambda: server.read_log(**fields))
    return server.read_log(**fields)[0]


def fetch_samples(server, name, **labels):
    response = httpx.get(f"http://127.0.0.1:{server.metrics_port}/metrics", trust_env=False)
    return [
        sample
        for family in text_string_to_metric_families(response.text)
        for sample in family.samples
        if sample.name == name and labels.items() <= sample.labels.items()
    ]


def fetch_request_count(server, route):
    (sample,) = fetch_samples(server, "trato_http_request_duration_seconds_count", route=route)
    return sample.value


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        (f"/t/{PRIVATE_TEXT}", ("/t/{token}", 404)),
        (f"/staff/jobs/{uuid4()}", ("/staff/jobs/{job_id}", 403)),
        (f"/{PRIVATE_TEXT}", ("unmatched", 404)),
    ],
    ids=["share page", "nested router", "unknown path"],
)
async def test_request_is_logged_with_its_route_template(server, client, path, expected):
    entry = await wait_for_log_entry(server, await client.get(path), event="request_finished")

    assert (entry["route"], entry["status"]) == expected


@pytest.mark.parametrize("path", ["/t/{}", "/t/{}/location", "/addresses?query={}", "/{}"])
async def test_log_holds_no_path_query_or_header(server, client, path):
    response = await client.get(path.format(PRIVATE_TEXT), headers={"X-Request-Id": PRIVATE_TEXT})
    await wait_for_log_entry(server, response)

    assert PRIVATE_TEXT not in server.log_path.read_text()


async def test_log_holds_no_socket_client_address(server, sockets, credentials):
    await sockets.open_authenticated(credentials)

    assert "127.0.0.1" not in server.log_path.read_text()


async def test_unhandled_exception_is_logged_with_its_cause(server, failed_response):
    entry = await wait_for_log_entry(server, failed_response, level="error")

    cause = entry["exception"][-1]
    assert (cause["type"], cause["constraint"]) == ("psycopg.errors.CheckViolation", "ck_test")


async def test_log_holds_no_row_from_a_database_error(server, credentials, failed_response):
    await wait_for_log_entry(server, failed_response, level="error")

    assert credentials.phone not in server.log_path.read_text()


async def test_api_port_serves_no_metrics(client):
    assert (await client.get("/metrics")).status_code == 404


async def test_socket_gauge_counts_open_sockets(server, sockets, credentials):
    for _ in range(3):
        await sockets.open_authenticated(credentials)

    assert sum(sample.value for sample in fetch_samples(server, "trato_open_sockets")) == 3


async def test_request_count_covers_both_workers(server, client):
    await asyncio.gather(*(client.get("/config") for _ in range(40)))
    await wait_until(lambda: len(server.read_log(route="/config")) == 40)

    assert fetch_request_count(server, "/config") == 40


async def test_socket_gauge_omits_a_killed_worker(server):
    server.kill_oldest_worker()
    await server.wait_for_workers()

    pids = {int(sample.labels["pid"]) for sample in fetch_samples(server, "trato_open_sockets")}
    assert pids == set(server.list_worker_pids())


async def test_death_of_a_worker_is_logged(server):
    pid = server.kill_oldest_worker()
    await server.wait_for_workers()

    assert f"[{pid}] died" in server.log_path.read_text()
