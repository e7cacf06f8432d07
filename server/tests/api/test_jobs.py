import pytest

from tests.factories.marketplace import create_job, fetch_job, post_job_action
from tests.support.responses import get_body, get_error, get_items


async def test_timeline_lists_every_status_of_a_ride(customer, provider):
    job = await create_job(customer, provider, status="completed")

    statuses = [entry["status"] for entry in job["timeline"]]

    assert statuses == ["assigned", "arrived", "started", "completed"]


@pytest.mark.parametrize(
    ("status", "action"),
    [
        ("assigned", "start"),
        ("assigned", "complete"),
        ("arrived", "complete"),
        ("started", "arrive"),
        ("started", "pick-up"),
        ("started", "cancel"),
        ("completed", "start"),
        ("completed", "cancel"),
    ],
)
async def test_status_moves_only_one_step_forward(customer, provider, status, action):
    job = await create_job(customer, provider, status=status)

    response = await post_job_action(provider, job, action, pin=job["pin"], reason="Flat tyre")

    assert get_error(response) == (409, "action_not_allowed")


@pytest.mark.parametrize(
    ("status", "action"), [("arrived", "arrive"), ("started", "start"), ("completed", "complete")]
)
async def test_repeated_status_change_returns_the_unchanged_job(customer, provider, status, action):
    job = await create_job(customer, provider, status=status)
    expected = await fetch_job(provider, job)

    assert get_body(await post_job_action(provider, job, action, pin=job["pin"])) == expected


async def test_customer_cannot_mark_arrival(customer, provider):
    job = await create_job(customer, provider)

    assert get_error(await post_job_action(customer, job, "arrive")) == (403, "role_required")


async def test_cancellation_records_party_and_masked_reason(customer, provider):
    job = await create_job(customer, provider, status="arrived")

    await post_job_action(provider, job, "cancel", reason="Call 099 123 456")

    job = await fetch_job(customer, job)
    assert (job["status"], job["cancelledBy"], job["cancelReason"]) == (
        "cancelled",
        provider.id,
        "Call •••",
    )


async def test_cancellation_requires_a_reason(customer, provider):
    job = await create_job(customer, provider)

    response = await post_job_action(customer, job, "cancel", reason=" ")

    assert get_error(response) == (422, "invalid_input")


async def test_completion_adds_to_the_trip_count(customer, provider):
    job = await create_job(customer, provider, status="completed")

    assert job["provider"]["tripCount"] == 1


async def test_each_party_gets_only_its_own_share_token(customer, provider):
    job = await create_job(customer, provider)

    assert job["shareToken"] not in str(await fetch_job(provider, job))


async def test_job_holds_no_phone_number(customer, provider):
    job = await create_job(customer, provider)

    assert "+598" not in str([job, await fetch_job(provider, job)])


async def test_list_filters_by_state(customer, provider):
    await create_job(customer, provider, status="completed")
    open_job = await create_job(customer, provider)

    jobs = get_items(await customer.get("/jobs?state=open"))

    assert [job["id"] for job in jobs] == [open_job["id"]]


async def test_list_filters_by_role(customer, provider):
    await create_job(customer, provider)

    assert get_items(await provider.get("/jobs?role=customer")) == []


async def test_list_pages_through_both_roles_newest_first(customer, provider, clients):
    await create_job(customer, provider, status="completed")
    await create_job(provider, await clients.create_provider())
    await create_job(customer, provider)

    page = get_body(await provider.get("/jobs?limit=2"))
    rest = get_items(await provider.get("/jobs", params={"cursor": page["nextCursor"]}))

    assert [(job["role"], job["status"]) for job in page["items"] + rest] == [
        ("provider", "assigned"),
        ("customer", "assigned"),
        ("provider", "completed"),
    ]


async def test_closed_jobs_are_paged_by_closing_time(customer, provider, clients):
    older_job = await create_job(customer, provider, status="started")
    newer_job = await create_job(customer, await clients.create_provider(), status="completed")
    await post_job_action(provider, older_job, "complete")

    page = get_body(await customer.get("/jobs?state=closed&limit=1"))
    parameters = {"state": "closed", "cursor": page["nextCursor"]}
    rest = get_items(await customer.get("/jobs", params=parameters))

    assert [job["id"] for job in page["items"] + rest] == [older_job["id"], newer_job["id"]]
