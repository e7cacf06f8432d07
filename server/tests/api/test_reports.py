import pytest

from tests.factories.files import upload_image
from tests.factories.marketplace import PARCEL, create_job, fetch_job
from tests.factories.safety import post_message, post_report, post_safety_event
from tests.support.responses import get_body, get_error, get_items


@pytest.fixture
async def job(customer, provider):
    return await create_job(customer, provider, status="completed", **PARCEL)


async def post_resolution(reviewer, report):
    return await reviewer.post(f"/staff/reports/{report['id']}/resolve", json={"note": "Returned"})


async def post_closure(reviewer, job):
    return await reviewer.post(f"/staff/jobs/{job['id']}/close", json={"reason": "Abandoned"})


async def test_staff_see_a_report_with_the_jobs_timeline(customer, job, reviewer):
    await post_report(customer, job)

    (report,) = get_items(await reviewer.get("/staff/reports"))

    assert report["job"]["timeline"] == job["timeline"]


async def test_repeated_report_returns_the_first(customer, job):
    report = get_body(await post_report(customer, job))

    assert get_body(await post_report(customer, job, id=report["id"])) == report


async def test_resolved_report_keeps_its_note(customer, job, reviewer):
    await post_resolution(reviewer, get_body(await post_report(customer, job)))

    (report,) = get_items(await reviewer.get("/staff/reports?status=resolved"))

    assert report["resolutionNote"] == "Returned"


async def test_second_resolution_is_refused(customer, job, reviewer):
    report = get_body(await post_report(customer, job))
    await post_resolution(reviewer, report)

    assert get_error(await post_resolution(reviewer, report)) == (409, "already_decided")


async def test_reviewer_cannot_resolve_a_report_on_their_own_job(reviewer, provider):
    report = get_body(await post_report(provider, await create_job(reviewer, provider)))

    assert get_error(await post_resolution(reviewer, report)) == (403, "self_review")


async def test_chat_is_closed_to_staff_without_an_incident(job, reviewer):
    assert get_error(await reviewer.get(f"/staff/jobs/{job['id']}/messages")) == (404, "not_found")


@pytest.mark.parametrize("post_incident", [post_report, post_safety_event])
async def test_incident_opens_chat_and_photos_to_staff(customer, job, reviewer, post_incident):
    image_url = await upload_image(customer, "chat")
    await post_message(customer, job, imageUrl=image_url)

    await post_incident(customer, job)

    urls = [f"/staff/jobs/{job['id']}/messages", image_url, job["proofPhotoUrl"]]
    assert [(await reviewer.get(url)).status_code for url in urls] == [200, 200, 200]


async def test_incident_does_not_open_another_jobs_photos(customer, provider, job, reviewer):
    image_url = await upload_image(customer, "chat")
    await post_message(customer, job, imageUrl=image_url)

    await post_report(customer, await create_job(customer, provider))

    urls = [image_url, job["proofPhotoUrl"]]
    assert [(await reviewer.get(url)).status_code for url in urls] == [404, 404]


async def test_incident_does_not_open_photos_to_other_users(customer, job, clients):
    await post_report(customer, job)

    response = await (await clients.create_customer()).get(job["proofPhotoUrl"])

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("status", "expected"),
    [("arrived", ("cancelled", None)), ("started", ("completed", "ended_early"))],
)
async def test_staff_close_an_abandoned_job(customer, provider, reviewer, status, expected):
    job = await create_job(customer, provider, status=status)

    await post_closure(reviewer, job)

    job = await fetch_job(customer, job)
    assert (job["status"], job["outcome"]) == expected


async def test_closed_job_cannot_be_closed_again(job, reviewer):
    assert get_error(await post_closure(reviewer, job)) == (409, "already_decided")


@pytest.mark.usefixtures("job")
async def test_staff_list_only_open_jobs(customer, provider, reviewer):
    open_job = await create_job(customer, provider)

    assert [job["id"] for job in get_items(await reviewer.get("/staff/jobs"))] == [open_job["id"]]
